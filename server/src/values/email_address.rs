use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use crate::validation::require_rule;

/// The longest address that SMTP can carry.
const MAX_BYTES: usize = 254;

/// An e-mail address. Case and surrounding spaces are ignored.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(from = "String")]
#[garde(transparent)]
#[schema(value_type = String, format = Email)]
pub struct EmailAddress(#[garde(custom(validate_address))] String);

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl From<String> for EmailAddress {
    fn from(text: String) -> Self {
        Self(text.trim().to_lowercase())
    }
}

fn validate_address(address: &str, _context: &()) -> garde::Result {
    // Quoted names and bracketed hosts are valid, but give one mailbox many spellings.
    let is_valid = address.len() <= MAX_BYTES
        && !address.contains(['"', '['])
        && !address.contains(char::is_control)
        && address.parse::<lettre::Address>().is_ok();
    require_rule(is_valid, "must be an e-mail address")
}

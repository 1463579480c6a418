use std::fmt;

use garde::Validate;
use rust_decimal::Decimal;
use rust_decimal_macros::dec;
use serde::de::{self, Visitor};
use serde::{Deserialize, Deserializer, Serialize};
use utoipa::ToSchema;
use utoipa::openapi::RefOr;
use utoipa::openapi::schema::{ObjectBuilder, Schema, SchemaType, Type};

use crate::validation::require_rule;

pub const MAX_MILEAGE: i32 = 2_000_000;
const MAX_DECIMAL_PLACES: u32 = 4;
/// The largest quantity or amount of money.
pub const MAX_DECIMAL: Decimal = dec!(9_999_999.9999);

/// An odometer or hour meter reading, from 0 to 2,000,000.
#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, Validate, ToSchema)]
#[garde(transparent)]
pub struct Mileage(#[garde(range(min = 0, max = MAX_MILEAGE))] pub i32);

/// A distance or a number of hours, from 1 to 2,000,000.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, Validate, ToSchema)]
#[garde(transparent)]
pub struct MileageInterval(#[garde(range(min = 1, max = MAX_MILEAGE))] pub i32);

/// Money or a minimum quantity: zero or more.
#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, Validate, ToSchema)]
#[garde(transparent)]
#[schema(value_type = DecimalInput)]
pub struct Amount(
    #[serde(deserialize_with = "deserialize_decimal")]
    #[garde(custom(validate_amount))]
    pub Decimal,
);

/// A quantity to use or buy: more than zero.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, Validate, ToSchema)]
#[garde(transparent)]
#[schema(value_type = DecimalInput)]
pub struct Quantity(
    #[serde(deserialize_with = "deserialize_decimal")]
    #[garde(custom(validate_quantity))]
    pub Decimal,
);

/// A change of stock: positive or negative.
#[derive(Clone, Copy, Debug, Deserialize, Validate, ToSchema)]
#[garde(transparent)]
#[schema(value_type = DecimalInput)]
pub struct Delta(
    #[serde(deserialize_with = "deserialize_decimal")]
    #[garde(custom(validate_delta))]
    pub Decimal,
);

/// A quantity on hand, which service can take below zero.
#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, Validate, ToSchema)]
#[garde(transparent)]
#[schema(value_type = DecimalInput)]
pub struct Count(
    #[serde(deserialize_with = "deserialize_decimal")]
    #[garde(custom(|value, _| validate_precision(value)))]
    pub Decimal,
);

impl Default for Quantity {
    fn default() -> Self {
        Self(Decimal::ONE)
    }
}

fn validate_amount(value: &Decimal, _context: &()) -> garde::Result {
    require_rule(*value >= Decimal::ZERO, "must not be negative")?;
    validate_precision(value)
}

fn validate_quantity(value: &Decimal, _context: &()) -> garde::Result {
    require_rule(*value > Decimal::ZERO, "must be greater than 0")?;
    validate_precision(value)
}

fn validate_delta(value: &Decimal, _context: &()) -> garde::Result {
    require_rule(!value.is_zero(), "must not be 0")?;
    validate_precision(value)
}

fn validate_precision(value: &Decimal) -> garde::Result {
    require_rule(
        value.scale() <= MAX_DECIMAL_PLACES,
        format_args!("must have at most {MAX_DECIMAL_PLACES} decimal places"),
    )?;
    require_rule(value.abs() <= MAX_DECIMAL, format_args!("must not exceed {MAX_DECIMAL}"))
}

/// Normalizes the value, so that equal decimals serialize to equal strings.
fn deserialize_decimal<'de, D: Deserializer<'de>>(deserializer: D) -> Result<Decimal, D::Error> {
    deserializer.deserialize_any(DecimalInput).map(|value| value.normalize())
}

/// A decimal in a request: a string of plain digits, or a JSON number. `Decimal`'s own parser
/// would also take exponents and underscores, and would round excess digits.
struct DecimalInput;

impl Visitor<'_> for DecimalInput {
    type Value = Decimal;

    fn expecting(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        formatter.write_str("a decimal number")
    }

    fn visit_str<E: de::Error>(self, text: &str) -> Result<Decimal, E> {
        let is_plain = text.bytes().all(|byte| matches!(byte, b'0'..=b'9' | b'.' | b'-'));
        // The parser recurses once per character, and no valid value is this long.
        let value = (is_plain && text.len() <= 40).then(|| Decimal::from_str_exact(text));
        value.and_then(Result::ok).ok_or_else(|| E::custom("must be a decimal number such as 12.5"))
    }

    fn visit_f64<E: de::Error>(self, number: f64) -> Result<Decimal, E> {
        self.visit_str(&number.to_string())
    }

    fn visit_i64<E: de::Error>(self, number: i64) -> Result<Decimal, E> {
        Ok(number.into())
    }

    fn visit_u64<E: de::Error>(self, number: u64) -> Result<Decimal, E> {
        Ok(number.into())
    }
}

impl utoipa::PartialSchema for DecimalInput {
    fn schema() -> RefOr<Schema> {
        ObjectBuilder::new()
            .schema_type(SchemaType::from_iter([Type::String, Type::Number]))
            .description(Some("An exact decimal below 10,000,000, with up to 4 places."))
            .pattern(Some(r"^-?\d{1,7}(\.\d{1,4})?$"))
            .examples(["12.5"])
            .into()
    }
}

impl ToSchema for DecimalInput {}

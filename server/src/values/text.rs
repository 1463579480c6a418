use std::borrow::Cow;

use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::openapi::RefOr;
use utoipa::openapi::schema::{ObjectBuilder, Schema, SchemaType, Type};
use utoipa::{PartialSchema, ToSchema};

use crate::validation::require_rule;

pub type Name = Text<200>;
pub type OptionalName = OptionalText<200>;
pub type Notes = OptionalText<20_000>;

/// Trimmed text of 1 to `MAX` characters.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, Validate)]
#[serde(from = "String")]
#[garde(transparent)]
pub struct Text<const MAX: usize>(#[garde(custom(validate_text::<MAX>))] String);

/// Trimmed text of up to `MAX` characters. Blank text is null.
#[derive(Clone, Debug, Default, Serialize, Deserialize, Validate)]
#[serde(from = "Option<String>")]
#[garde(transparent)]
pub struct OptionalText<const MAX: usize>(#[garde(dive)] Option<Text<MAX>>);

fn validate_text<const MAX: usize>(text: &str, _context: &()) -> garde::Result {
    require_rule(!text.is_empty(), "must not be blank")?;
    // PostgreSQL cannot store U+0000.
    require_rule(!text.contains('\0'), "must not contain a NUL character")?;
    require_rule(text.chars().count() <= MAX, format_args!("must have at most {MAX} characters"))
}

impl<const MAX: usize> Text<MAX> {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl<const MAX: usize> OptionalText<MAX> {
    pub fn as_deref(&self) -> Option<&str> {
        self.0.as_ref().map(Text::as_str)
    }
}

impl<const MAX: usize> From<String> for Text<MAX> {
    fn from(text: String) -> Self {
        Self(text.trim().to_owned())
    }
}

impl<const MAX: usize> From<Option<String>> for OptionalText<MAX> {
    fn from(text: Option<String>) -> Self {
        Self(text.map(Text::from).filter(|text| !text.0.is_empty()))
    }
}

impl<const MAX: usize> PartialSchema for Text<MAX> {
    fn schema() -> RefOr<Schema> {
        ObjectBuilder::new()
            .schema_type(Type::String)
            .min_length(Some(1))
            .max_length(Some(MAX))
            .into()
    }
}

impl<const MAX: usize> ToSchema for Text<MAX> {
    fn name() -> Cow<'static, str> {
        format!("Text{MAX}").into()
    }
}

impl<const MAX: usize> PartialSchema for OptionalText<MAX> {
    fn schema() -> RefOr<Schema> {
        ObjectBuilder::new()
            .schema_type(SchemaType::from_iter([Type::String, Type::Null]))
            .max_length(Some(MAX))
            .into()
    }
}

impl<const MAX: usize> ToSchema for OptionalText<MAX> {
    fn name() -> Cow<'static, str> {
        format!("OptionalText{MAX}").into()
    }
}

//! Turns JSON into validated request types, and failures into messages by field path.

use std::fmt;
use std::marker::PhantomData;

use garde::Validate;
use heck::ToLowerCamelCase;
use serde::de::{self, DeserializeOwned, SeqAccess, Visitor};
use serde::{Deserialize, Deserializer};
use serde_path_to_error::Segment;

use crate::error::FieldErrors;

/// The most specs of a vehicle, steps of a checklist, and parts of a service entry or task.
pub const MAX_LIST_LENGTH: usize = 200;

/// The path of an error that concerns the whole value.
const ROOT_PATH: &str = "body";

/// A type that request JSON is parsed into.
pub trait Input: DeserializeOwned + Validate<Context = ()> {}

impl<T: DeserializeOwned + Validate<Context = ()>> Input for T {}

/// Reports the first field of the wrong type, or else every field that breaks a rule.
pub fn parse_input<'de, T: Input>(json: impl Deserializer<'de>) -> Result<T, FieldErrors> {
    validate_input(deserialize_input(json)?)
}

pub fn deserialize_input<'de, T: Input>(json: impl Deserializer<'de>) -> Result<T, FieldErrors> {
    serde_path_to_error::deserialize(json).map_err(|error| {
        let mut segments: Vec<String> = error.path().iter().map(format_segment).collect();
        let mut message = error.inner().to_string();
        // The field path replaces the position that serde_json appends.
        message.truncate(message.rfind(" at line ").unwrap_or(message.len()));
        // serde reports a missing field at its parent, and names it only in the message.
        if let Some(field) = extract_missing_field(&message) {
            segments.push(field.to_owned());
            message = "is required".to_owned();
        }
        FieldErrors::from([(join_segments(&segments), message)])
    })
}

pub fn validate_input<T: Input>(input: T) -> Result<T, FieldErrors> {
    let Err(report) = input.validate() else {
        return Ok(input);
    };
    Err(report.iter().map(|(path, error)| (convert_rule_path(path), error.to_string())).collect())
}

/// For `deserialize_with`: a list of at most [`MAX_LIST_LENGTH`] items.
pub fn deserialize_list<'de, D: Deserializer<'de>, T: Deserialize<'de>>(
    deserializer: D,
) -> Result<Vec<T>, D::Error> {
    deserialize_bounded_list(deserializer, MAX_LIST_LENGTH)
}

/// Stops at the first item beyond `max_length`, so that an oversized list allocates little.
pub fn deserialize_bounded_list<'de, D: Deserializer<'de>, T: Deserialize<'de>>(
    deserializer: D,
    max_length: usize,
) -> Result<Vec<T>, D::Error> {
    deserializer.deserialize_seq(BoundedListVisitor { max_length, item_type: PhantomData })
}

struct BoundedListVisitor<T> {
    max_length: usize,
    item_type: PhantomData<T>,
}

impl<'de, T: Deserialize<'de>> Visitor<'de> for BoundedListVisitor<T> {
    type Value = Vec<T>;

    fn expecting(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        write!(formatter, "an array of at most {} items", self.max_length)
    }

    fn visit_seq<A: SeqAccess<'de>>(self, mut sequence: A) -> Result<Vec<T>, A::Error> {
        let mut items = Vec::new();
        while let Some(item) = sequence.next_element()? {
            if items.len() == self.max_length {
                let message = format!("must have at most {} items", self.max_length);
                return Err(de::Error::custom(message));
            }
            items.push(item);
        }
        Ok(items)
    }
}

/// The result of a custom garde rule: `message` unless `is_valid`.
pub fn require_rule(is_valid: bool, message: impl fmt::Display) -> garde::Result {
    if is_valid { Ok(()) } else { Err(garde::Error::new(message.to_string())) }
}

fn extract_missing_field(message: &str) -> Option<&str> {
    let (field, _) = message.strip_prefix("missing field `")?.split_once('`')?;
    Some(field)
}

fn format_segment(segment: &Segment) -> String {
    match segment {
        Segment::Seq { index } => index.to_string(),
        other => other.to_string(),
    }
}

/// Converts garde's `parts[0].unit_cost` to the API's `parts.0.unitCost`.
fn convert_rule_path(path: &garde::Path) -> String {
    let segments: Vec<String> = path
        .to_string()
        .split(['.', '[', ']'])
        .filter(|segment| !segment.is_empty())
        .map(ToLowerCamelCase::to_lower_camel_case)
        .collect();
    join_segments(&segments)
}

fn join_segments(segments: &[String]) -> String {
    if segments.is_empty() { ROOT_PATH.to_owned() } else { segments.join(".") }
}

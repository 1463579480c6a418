//! PATCH bodies, and conflicts between edits.
//!
//! A patch is laid over the stored record's JSON and the result is parsed as the record's input
//! type. Create and update therefore share one set of rules, and values compare in normalized form.

use std::borrow::Cow;
use std::marker::PhantomData;

use garde::Validate;
use serde::{Deserialize, Serialize};
use serde_json::{Map, Value};
use utoipa::openapi::RefOr;
use utoipa::openapi::schema::{AdditionalProperties, ObjectBuilder, Schema};
use utoipa::{PartialSchema, ToSchema};
use uuid::Uuid;

use crate::activity::{Event, FieldChange, Subject};
use crate::error::{ApiError, ApiResult, FieldErrors};
use crate::validation::{Input, deserialize_input, validate_input};
use crate::values::Timestamp;

type JsonObject = Map<String, Value>;

/// The fields of a record that a request may set.
pub trait PatchInput: Input + Serialize + Send {
    /// JSON names of the fields that a PATCH ignores.
    const CREATE_ONLY_FIELDS: &[&str] = &["id"];
    /// JSON names of the fields that never conflict. Their handler reports their changes.
    const CONFLICT_FREE_FIELDS: &[&str] = &[];
}

/// A stored record that takes a PATCH. Its JSON must parse as `Self::Input`.
pub trait Editable: Serialize + Sync {
    type Input: PatchInput;

    fn subject(&self) -> Subject;
    fn edit_stamp(&self) -> EditStamp;
}

#[derive(Clone, Copy)]
pub struct EditStamp {
    pub at: Timestamp,
    pub by: Uuid,
}

#[derive(Deserialize, Validate)]
#[serde(rename_all = "camelCase", bound = "")]
#[garde(allow_unvalidated)]
pub struct Patch<T> {
    previous_values: Option<JsonObject>,
    #[serde(flatten)]
    fields: JsonObject,
    #[serde(skip)]
    input_type: PhantomData<T>,
}

/// A validated patch, compared with the stored record.
pub struct Edit<T> {
    /// The stored values with the patch applied.
    pub values: T,
    /// The later of this edit and the record's last one, to store as `edited_at` and `edited_by`.
    pub stamp: EditStamp,
    pub changes: Vec<FieldChange>,
    sent_fields: Vec<String>,
    conflict: Option<Conflict>,
}

struct Conflict {
    other_editor_id: Uuid,
    is_superseded: bool,
}

impl<T: PatchInput> Patch<T> {
    /// Returns the fields of `stored` with the patch applied, without looking for conflicts.
    pub fn merge_into(&self, stored: &impl Serialize) -> ApiResult<T> {
        self.parse_values(&to_json(stored)?)
    }

    pub(super) fn apply_to(
        self,
        stored: &impl Editable<Input = T>,
        stamp: EditStamp,
    ) -> ApiResult<Edit<T>> {
        let stored_json = to_json(stored)?;
        let values = self.parse_values(&stored_json)?;
        let mut changes = self.compare_fields(&stored_json, &to_json(&values)?);
        let is_edit = !changes.is_empty();
        changes.retain(|change| change.old_value != change.new_value);
        let stored_stamp = stored.edit_stamp();
        let is_older = stamp.at < stored_stamp.at;
        let conflict = self
            .has_conflict(&stored_json, &changes)?
            .then_some(Conflict { other_editor_id: stored_stamp.by, is_superseded: is_older });
        Ok(Edit {
            values,
            stamp: if is_edit && !is_older { stamp } else { stored_stamp },
            changes,
            sent_fields: self.fields.keys().cloned().collect(),
            conflict,
        })
    }

    fn parse_values(&self, stored_json: &Value) -> ApiResult<T> {
        Ok(validate_input(overlay_fields::<T>(stored_json, &self.fields)?)?)
    }

    /// Pairs the stored and the new value of each sent field that can conflict.
    fn compare_fields(&self, stored_json: &Value, new_json: &Value) -> Vec<FieldChange> {
        self.fields
            .keys()
            .filter(|field| !T::CONFLICT_FREE_FIELDS.contains(&field.as_str()))
            .filter(|field| !T::CREATE_ONLY_FIELDS.contains(&field.as_str()))
            .filter_map(|field| {
                Some(FieldChange {
                    field: field.clone(),
                    old_value: stored_json.get(field)?.clone(),
                    new_value: new_json.get(field)?.clone(),
                })
            })
            .collect()
    }

    /// Two edits conflict when a stored value differs from both the previous and the new one.
    fn has_conflict(&self, stored_json: &Value, changes: &[FieldChange]) -> ApiResult<bool> {
        let Some(previous_values) = &self.previous_values else {
            return Ok(false);
        };
        let previous = overlay_fields::<T>(stored_json, previous_values).map_err(|errors| {
            let add_prefix = |(path, message)| (format!("previousValues.{path}"), message);
            errors.into_iter().map(add_prefix).collect::<FieldErrors>()
        })?;
        let previous_json = to_json(&previous)?;
        Ok(changes.iter().any(|change| previous_json[&change.field] != change.old_value))
    }
}

impl<T> Edit<T> {
    /// Whether the request had `field`, even with the stored value.
    pub fn was_sent(&self, field: &str) -> bool {
        self.sent_fields.iter().any(|sent_field| sent_field == field)
    }

    pub fn has_changed(&self, field: &str) -> bool {
        self.changes.iter().any(|change| change.field == field)
    }

    /// Takes each change's new value from `saved`, because a link to a missing record is saved as
    /// null rather than as requested.
    pub fn reconcile_changes(&mut self, saved: &impl Serialize) -> ApiResult<()> {
        let saved_json = to_json(saved)?;
        for change in &mut self.changes {
            change.new_value = saved_json[&change.field].clone();
        }
        self.changes.retain(|change| change.old_value != change.new_value);
        Ok(())
    }

    /// Adds the changes and any overwrite to `event`. Returns `None` when nothing changed.
    pub fn annotate_event(self, mut event: Event) -> Option<Event> {
        if let Some(conflict) = self.conflict {
            event.is_overwrite = true;
            event.is_superseded = conflict.is_superseded;
            event.other_editor_id = Some(conflict.other_editor_id);
        }
        (!self.changes.is_empty()).then(|| event.with_changes(self.changes))
    }

    pub(super) fn is_superseded(&self) -> bool {
        self.conflict.as_ref().is_some_and(|conflict| conflict.is_superseded)
    }
}

fn overlay_fields<T: PatchInput>(
    stored_json: &Value,
    fields: &JsonObject,
) -> Result<T, FieldErrors> {
    let stored_fields = stored_json.as_object().into_iter().flatten();
    let merged: Value = stored_fields
        .chain(fields)
        .filter(|(field, _)| !T::CREATE_ONLY_FIELDS.contains(&field.as_str()))
        .map(|(field, value)| (field.clone(), value.clone()))
        .collect();
    deserialize_input(merged)
}

fn to_json(value: &impl Serialize) -> ApiResult<Value> {
    serde_json::to_value(value).map_err(ApiError::internal)
}

/// The input type's schema with no field required, plus `previousValues`.
impl<T: PatchInput + ToSchema> PartialSchema for Patch<T> {
    fn schema() -> RefOr<Schema> {
        let previous_values = ObjectBuilder::new()
            .description(Some("The value that the user saw for each changed field."))
            .additional_properties(Some(AdditionalProperties::FreeForm(true)));
        let mut schema = T::schema();
        if let RefOr::T(Schema::Object(object)) = &mut schema {
            object.required.clear();
            object.properties.retain(|field, _| !T::CREATE_ONLY_FIELDS.contains(&field.as_str()));
            object.properties.insert("previousValues".to_owned(), previous_values.into());
        }
        schema
    }
}

impl<T: PatchInput + ToSchema> ToSchema for Patch<T> {
    fn name() -> Cow<'static, str> {
        format!("{}Patch", T::name().trim_end_matches("Input")).into()
    }

    fn schemas(schemas: &mut Vec<(String, RefOr<Schema>)>) {
        T::schemas(schemas);
    }
}

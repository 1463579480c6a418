use serde::{Deserialize, Serialize};
use serde_json::Value;
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "activity_entity", rename_all = "camelCase")]
pub enum Entity {
    Garage,
    Member,
    Invite,
    Vehicle,
    Photo,
    Part,
    ServiceEntry,
    ServicePart,
    ShoppingItem,
    Task,
    ChecklistTemplate,
    ChecklistRun,
}

#[derive(Clone, Copy, Debug, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "activity_action", rename_all = "snake_case")]
pub enum Action {
    Created,
    Updated,
    Deleted,
    StatusChanged,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FieldChange {
    pub field: String,
    pub old_value: Value,
    pub new_value: Value,
}

impl FieldChange {
    /// Returns `None` when the two values are equal.
    pub fn between<T: Into<Value> + PartialEq>(
        field: &str,
        old_value: T,
        new_value: T,
    ) -> Option<Self> {
        (old_value != new_value).then(|| Self {
            field: field.to_owned(),
            old_value: old_value.into(),
            new_value: new_value.into(),
        })
    }
}

/// The record that an event is about.
#[derive(Serialize)]
pub struct Subject {
    pub entity: Entity,
    #[serde(rename = "entity_id")]
    pub id: Uuid,
    /// The words of the summary that the app shows in bold.
    #[serde(rename = "subject")]
    pub name: String,
    pub vehicle_id: Option<Uuid>,
}

/// An event to record. It serializes to the column names of `activity_events`.
#[derive(Serialize)]
pub struct Event {
    #[serde(flatten)]
    pub subject: Subject,
    pub action: Action,
    /// A sentence for users, without its actor: "marked Front pads ordered".
    pub summary: String,
    pub changes: Vec<FieldChange>,
    pub is_overwrite: bool,
    pub is_superseded: bool,
    pub other_editor_id: Option<Uuid>,
}

impl Subject {
    /// Builds the summary by replacing the first `{}` of `template` with the subject's name.
    pub fn into_event(self, action: Action, template: &str) -> Event {
        Event {
            summary: template.replacen("{}", &self.name, 1),
            subject: self,
            action,
            changes: Vec::new(),
            is_overwrite: false,
            is_superseded: false,
            other_editor_id: None,
        }
    }
}

impl Event {
    pub fn with_changes(mut self, changes: impl IntoIterator<Item = FieldChange>) -> Self {
        self.changes.extend(changes);
        self
    }
}

/// Formats "1 part" or "3 parts".
pub fn format_count(count: usize, singular: &str, plural: &str) -> String {
    format!("{count} {}", if count == 1 { singular } else { plural })
}

/// Records `event` at the current revision of a garage that `lock_garages` has locked.
pub async fn insert_event(
    connection: &mut PgConnection,
    garage_id: Uuid,
    actor_id: Uuid,
    event: Event,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM insert_activity_event($1, $2, $3)",
        garage_id,
        actor_id,
        Json(event) as _
    )
    .execute(connection)
    .await?;
    Ok(())
}

use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::template::StepTexts;
use crate::activity::{Entity, Subject};
use crate::garage_access::{EditStamp, Editable, PatchInput};
use crate::values::{Name, Timestamp};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChecklistRun {
    pub id: Uuid,
    pub garage_id: Uuid,
    /// Null once the template is deleted.
    pub template_id: Option<Uuid>,
    pub vehicle_id: Uuid,
    pub name: String,
    #[schema(value_type = Vec<RunItem>)]
    pub items: Json<Vec<RunItem>>,
    pub started_at: Timestamp,
    /// Set while every step is done.
    pub completed_at: Option<Timestamp>,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
    pub edited_at: Timestamp,
    pub edited_by: Uuid,
    pub revision: i64,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RunItem {
    pub text: String,
    pub done: bool,
    pub done_by: Option<Uuid>,
    pub done_at: Option<Timestamp>,
}

/// `name` and `items` default to the template's. An offline client sends the ones that it saw,
/// since its ticks refer to steps by index.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChecklistRunStart {
    #[garde(skip)]
    pub id: Option<Uuid>,
    #[garde(skip)]
    pub template_id: Option<Uuid>,
    #[garde(dive)]
    pub name: Option<Name>,
    #[garde(dive)]
    pub items: Option<StepTexts>,
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
pub struct ChecklistRunInput {
    #[garde(dive)]
    pub name: Name,
}

impl PatchInput for ChecklistRunInput {}

impl RunItem {
    pub fn new(text: String) -> Self {
        Self { text, done: false, done_by: None, done_at: None }
    }
}

impl Editable for ChecklistRun {
    type Input = ChecklistRunInput;

    fn subject(&self) -> Subject {
        Subject {
            entity: Entity::ChecklistRun,
            id: self.id,
            name: self.name.clone(),
            vehicle_id: Some(self.vehicle_id),
        }
    }

    fn edit_stamp(&self) -> EditStamp {
        EditStamp { at: self.edited_at, by: self.edited_by }
    }
}

pub async fn find_run(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<ChecklistRun> {
    sqlx::query_as!(ChecklistRun, "SELECT * FROM checklist_runs WHERE id = $1", id)
        .fetch_one(connection)
        .await
}

pub async fn list_changed_runs(
    connection: &mut PgConnection,
    garage_id: Uuid,
    after_revision: i64,
) -> sqlx::Result<Vec<ChecklistRun>> {
    sqlx::query_as!(
        ChecklistRun,
        "SELECT * FROM checklist_runs WHERE garage_id = $1 AND revision > $2",
        garage_id,
        after_revision,
    )
    .fetch_all(connection)
    .await
}

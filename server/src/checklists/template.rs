use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::activity::{Entity, Subject};
use crate::garage_access::{EditStamp, Editable, PatchInput};
use crate::validation::deserialize_list;
use crate::values::{Name, Timestamp};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChecklistTemplate {
    pub id: Uuid,
    pub garage_id: Uuid,
    pub name: String,
    pub items: Vec<String>,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
    pub edited_at: Timestamp,
    pub edited_by: Uuid,
    pub revision: i64,
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
pub struct ChecklistTemplateInput {
    #[garde(skip)]
    pub id: Option<Uuid>,
    #[garde(dive)]
    pub name: Name,
    #[garde(dive)]
    pub items: StepTexts,
}

/// The texts of 1 to 200 steps.
#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[garde(transparent)]
#[schema(example = json!(["Torque lug nuts"]))]
pub struct StepTexts(
    #[serde(deserialize_with = "deserialize_list")]
    #[garde(length(min = 1), dive)]
    Vec<Name>,
);

impl StepTexts {
    pub fn to_strings(&self) -> Vec<String> {
        self.0.iter().map(|text| text.as_str().to_owned()).collect()
    }
}

impl PatchInput for ChecklistTemplateInput {}

impl Editable for ChecklistTemplate {
    type Input = ChecklistTemplateInput;

    fn subject(&self) -> Subject {
        Subject {
            entity: Entity::ChecklistTemplate,
            id: self.id,
            name: self.name.clone(),
            vehicle_id: None,
        }
    }

    fn edit_stamp(&self) -> EditStamp {
        EditStamp { at: self.edited_at, by: self.edited_by }
    }
}

pub async fn find_template(
    connection: &mut PgConnection,
    id: Uuid,
) -> sqlx::Result<ChecklistTemplate> {
    sqlx::query_as!(ChecklistTemplate, "SELECT * FROM checklist_templates WHERE id = $1", id)
        .fetch_one(connection)
        .await
}

pub async fn list_changed_templates(
    connection: &mut PgConnection,
    garage_id: Uuid,
    after_revision: i64,
) -> sqlx::Result<Vec<ChecklistTemplate>> {
    sqlx::query_as!(
        ChecklistTemplate,
        "SELECT * FROM checklist_templates WHERE garage_id = $1 AND revision > $2
         ORDER BY created_at, id",
        garage_id,
        after_revision,
    )
    .fetch_all(connection)
    .await
}

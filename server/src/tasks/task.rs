use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Recurrence;
use crate::activity::{Entity, Subject};
use crate::garage_access::{EditStamp, Editable, PatchInput};
use crate::validation::deserialize_list;
use crate::values::{CalendarDate, Mileage, MileageInterval, Name, Notes, Quantity, Timestamp};

const MAX_REPEAT_MONTHS: i32 = 120;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Task {
    pub id: Uuid,
    pub garage_id: Uuid,
    pub vehicle_id: Option<Uuid>,
    pub title: String,
    pub notes: Option<String>,
    pub priority: TaskPriority,
    pub assignee_id: Option<Uuid>,
    pub due_date: Option<CalendarDate>,
    pub due_mileage: Option<i32>,
    pub repeat_months: Option<i32>,
    pub repeat_mileage: Option<i32>,
    #[schema(value_type = Vec<TaskPart>)]
    pub parts: Json<Vec<TaskPart>>,
    pub completed_at: Option<Timestamp>,
    pub completed_by: Option<Uuid>,
    /// The service entry that records the work.
    pub service_entry_id: Option<Uuid>,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
    pub edited_at: Timestamp,
    pub edited_by: Uuid,
    pub revision: i64,
}

/// An inventory part that a task plans to use.
#[derive(Debug, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TaskPart {
    #[garde(skip)]
    pub part_id: Uuid,
    #[garde(dive)]
    pub quantity: Quantity,
}

#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "task_priority", rename_all = "snake_case")]
pub enum TaskPriority {
    Low,
    #[default]
    Normal,
    High,
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TaskInput {
    #[garde(skip)]
    pub id: Option<Uuid>,
    /// Without a vehicle, `dueMileage` and `repeatMileage` are stored as null.
    #[garde(skip)]
    pub vehicle_id: Option<Uuid>,
    #[garde(dive)]
    pub title: Name,
    #[serde(default)]
    #[garde(dive)]
    pub notes: Notes,
    #[serde(default)]
    #[garde(skip)]
    pub priority: TaskPriority,
    /// An Editor or Admin; any other id is stored as null.
    #[garde(skip)]
    pub assignee_id: Option<Uuid>,
    #[garde(skip)]
    pub due_date: Option<CalendarDate>,
    #[garde(dive)]
    pub due_mileage: Option<Mileage>,
    #[garde(range(min = 1, max = MAX_REPEAT_MONTHS))]
    #[schema(minimum = 1, maximum = 120)]
    pub repeat_months: Option<i32>,
    #[garde(dive)]
    pub repeat_mileage: Option<MileageInterval>,
    /// Parts that the garage does not have are dropped.
    #[serde(default, deserialize_with = "deserialize_list")]
    #[garde(dive)]
    #[schema(max_items = 200)]
    pub parts: Vec<TaskPart>,
}

impl PatchInput for TaskInput {}

impl Task {
    pub fn recurrence(&self) -> Recurrence {
        Recurrence { repeat_months: self.repeat_months, repeat_mileage: self.repeat_mileage }
    }
}

impl Editable for Task {
    type Input = TaskInput;

    fn subject(&self) -> Subject {
        Subject {
            entity: Entity::Task,
            id: self.id,
            name: self.title.clone(),
            vehicle_id: self.vehicle_id,
        }
    }

    fn edit_stamp(&self) -> EditStamp {
        EditStamp { at: self.edited_at, by: self.edited_by }
    }
}

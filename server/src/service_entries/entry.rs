use garde::Validate;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::activity::{Entity, Subject};
use crate::garage_access::{EditStamp, Editable, PatchInput};
use crate::service_parts::{ServicePart, ServicePartInput};
use crate::validation::deserialize_list;
use crate::values::{Amount, CalendarDate, Mileage, Name, Notes, Timestamp};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ServiceEntry {
    pub id: Uuid,
    pub garage_id: Uuid,
    pub vehicle_id: Uuid,
    pub date: CalendarDate,
    pub mileage: i32,
    pub r#type: ServiceType,
    pub title: String,
    pub notes: Option<String>,
    pub labor_cost: Option<Decimal>,
    /// The entry predates a replaced odometer. Changing its mileage clears the mark.
    pub is_excluded_from_mileage: bool,
    pub created_by: Uuid,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
    pub edited_at: Timestamp,
    pub edited_by: Uuid,
    pub revision: i64,
}

#[derive(Serialize, ToSchema)]
pub struct ServiceEntryWithParts {
    #[serde(flatten)]
    pub entry: ServiceEntry,
    /// Absent from a list that was requested without `include=parts`.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub parts: Option<Vec<ServicePart>>,
}

#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "service_type", rename_all = "snake_case")]
pub enum ServiceType {
    Oil,
    Brakes,
    TechPrep,
    Suspension,
    Engine,
    #[default]
    Other,
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ServiceEntryInput {
    #[garde(skip)]
    pub id: Option<Uuid>,
    #[garde(skip)]
    pub date: CalendarDate,
    #[garde(dive)]
    pub mileage: Mileage,
    #[serde(default)]
    #[garde(skip)]
    pub r#type: ServiceType,
    #[garde(dive)]
    pub title: Name,
    #[serde(default)]
    #[garde(dive)]
    pub notes: Notes,
    #[garde(dive)]
    pub labor_cost: Option<Amount>,
    #[serde(default, deserialize_with = "deserialize_list")]
    #[garde(dive)]
    #[schema(max_items = 200)]
    pub parts: Vec<ServicePartInput>,
}

impl PatchInput for ServiceEntryInput {
    const CREATE_ONLY_FIELDS: &[&str] = &["id", "parts"];
}

impl ServiceEntry {
    pub fn with_parts(self, parts: Vec<ServicePart>) -> ServiceEntryWithParts {
        ServiceEntryWithParts { entry: self, parts: Some(parts) }
    }
}

impl Editable for ServiceEntry {
    type Input = ServiceEntryInput;

    fn subject(&self) -> Subject {
        Subject {
            entity: Entity::ServiceEntry,
            id: self.id,
            name: self.title.clone(),
            vehicle_id: Some(self.vehicle_id),
        }
    }

    fn edit_stamp(&self) -> EditStamp {
        EditStamp { at: self.edited_at, by: self.edited_by }
    }
}

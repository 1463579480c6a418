use garde::Validate;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::activity::{Entity, Subject};
use crate::error::{ApiError, ApiResult};
use crate::garage_access::{EditStamp, Editable, PatchInput};
use crate::service_entries::ServiceEntry;
use crate::values::{Amount, CalendarDate, Mileage, Notes, OptionalName, Quantity, Timestamp};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ServicePart {
    pub id: Uuid,
    pub garage_id: Uuid,
    pub service_entry_id: Uuid,
    pub part_id: Option<Uuid>,
    pub name: String,
    pub quantity: Decimal,
    /// The cost of one unit.
    pub cost: Option<Decimal>,
    pub notes: Option<String>,
    pub position: Option<String>,
    pub date: CalendarDate,
    pub mileage: i32,
    /// False while `date` follows the entry's.
    pub has_own_date: bool,
    /// False while `mileage` follows the entry's.
    pub has_own_mileage: bool,
    pub is_from_stock: bool,
    pub is_removed: bool,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
    pub edited_at: Timestamp,
    pub edited_by: Uuid,
    pub revision: i64,
    #[serde(skip)]
    pub sequence_number: i64,
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ServicePartInput {
    #[garde(skip)]
    pub id: Option<Uuid>,
    #[garde(skip)]
    pub part_id: Option<Uuid>,
    /// Defaults to the linked part's name, and is required without one.
    #[serde(default)]
    #[garde(dive)]
    pub name: OptionalName,
    #[serde(default)]
    #[garde(dive)]
    pub quantity: Quantity,
    #[garde(dive)]
    pub cost: Option<Amount>,
    #[serde(default)]
    #[garde(dive)]
    pub notes: Notes,
    #[serde(default)]
    #[garde(dive)]
    pub position: OptionalName,
    /// Null follows the entry.
    #[garde(skip)]
    pub date: Option<CalendarDate>,
    /// Null follows the entry.
    #[garde(dive)]
    pub mileage: Option<Mileage>,
    #[serde(default = "is_from_stock_by_default")]
    #[garde(skip)]
    pub is_from_stock: bool,
    #[serde(default)]
    #[garde(skip)]
    pub is_removed: bool,
}

impl PatchInput for ServicePartInput {}

fn is_from_stock_by_default() -> bool {
    true
}

/// Checks a row just written, because only the write knows whether a linked part supplied a name.
pub fn require_part_name(part: &ServicePart, field_path: &str) -> ApiResult<()> {
    if part.name.is_empty() {
        return Err(ApiError::invalid_field(field_path, "is required unless partId names a part"));
    }
    Ok(())
}

impl ServicePart {
    pub fn subject_in(&self, entry: &ServiceEntry) -> Subject {
        Subject { vehicle_id: Some(entry.vehicle_id), ..self.subject() }
    }
}

impl Editable for ServicePart {
    type Input = ServicePartInput;

    fn subject(&self) -> Subject {
        Subject {
            entity: Entity::ServicePart,
            id: self.id,
            name: self.name.clone(),
            vehicle_id: None,
        }
    }

    fn edit_stamp(&self) -> EditStamp {
        EditStamp { at: self.edited_at, by: self.edited_by }
    }
}

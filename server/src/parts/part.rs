use garde::Validate;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::activity::{Entity, Subject};
use crate::garage_access::{EditStamp, Editable, PatchInput};
use crate::values::{Amount, Count, MileageInterval, Name, OptionalName, Timestamp};
use crate::vehicles::MileageUnit;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Part {
    pub id: Uuid,
    pub garage_id: Uuid,
    pub vehicle_id: Option<Uuid>,
    pub name: String,
    pub part_number: Option<String>,
    pub brand: Option<String>,
    pub category: Option<String>,
    /// The latest count plus the deltas after it.
    pub qty_on_hand: Decimal,
    /// When the latest count occurred.
    pub counted_at: Timestamp,
    pub min_qty: Decimal,
    pub unit_cost: Option<Decimal>,
    pub location: Option<String>,
    pub consumable: bool,
    /// The expected life, in `lifeUnit`.
    pub life_mileage: Option<i32>,
    pub life_unit: Option<MileageUnit>,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
    pub edited_at: Timestamp,
    pub edited_by: Uuid,
    pub revision: i64,
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PartInput {
    #[garde(skip)]
    pub id: Option<Uuid>,
    #[garde(skip)]
    pub vehicle_id: Option<Uuid>,
    #[garde(dive)]
    pub name: Name,
    #[serde(default)]
    #[garde(dive)]
    pub part_number: OptionalName,
    #[serde(default)]
    #[garde(dive)]
    pub brand: OptionalName,
    #[serde(default)]
    #[garde(dive)]
    pub category: OptionalName,
    /// Recorded as the part's first count.
    #[serde(default)]
    #[garde(dive)]
    pub qty_on_hand: Count,
    #[serde(default)]
    #[garde(dive)]
    pub min_qty: Amount,
    #[garde(dive)]
    pub unit_cost: Option<Amount>,
    #[serde(default)]
    #[garde(dive)]
    pub location: OptionalName,
    #[serde(default)]
    #[garde(skip)]
    pub consumable: bool,
    #[garde(dive)]
    pub life_mileage: Option<MileageInterval>,
    #[garde(skip)]
    pub life_unit: Option<MileageUnit>,
}

impl PatchInput for PartInput {
    const CREATE_ONLY_FIELDS: &[&str] = &["id", "qtyOnHand"];
}

impl Editable for Part {
    type Input = PartInput;

    fn subject(&self) -> Subject {
        Subject {
            entity: Entity::Part,
            id: self.id,
            name: self.name.clone(),
            vehicle_id: self.vehicle_id,
        }
    }

    fn edit_stamp(&self) -> EditStamp {
        EditStamp { at: self.edited_at, by: self.edited_by }
    }
}

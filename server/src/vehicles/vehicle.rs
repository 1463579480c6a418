use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::input::VehicleInput;
use crate::activity::{Entity, Subject};
use crate::garage_access::{EditStamp, Editable};
use crate::values::Timestamp;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Vehicle {
    pub id: Uuid,
    pub garage_id: Uuid,
    pub year: i32,
    pub make: String,
    pub model: String,
    pub trim: Option<String>,
    pub nickname: Option<String>,
    pub vin: Option<String>,
    pub chassis_number: Option<String>,
    pub class: Option<String>,
    pub race_number: Option<String>,
    pub body_style: BodyStyle,
    pub paint_color: String,
    pub cover_photo_id: Option<Uuid>,
    /// The highest of `manualMileage` and the service entries that are not excluded.
    pub mileage: i32,
    /// The reading that a member entered at `mileageSetAt`.
    pub manual_mileage: i32,
    pub mileage_set_at: Timestamp,
    pub mileage_unit: MileageUnit,
    #[schema(value_type = BTreeMap<String, String>)]
    pub specs: serde_json::Value,
    /// The keys of `specs` in order, for clients whose objects reorder integer-like keys.
    pub spec_order: Vec<String>,
    pub notes: Option<String>,
    pub archived: bool,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
    pub edited_at: Timestamp,
    pub edited_by: Uuid,
    pub revision: i64,
}

/// A label only; values are never converted between units.
#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "mileage_unit", rename_all = "snake_case")]
pub enum MileageUnit {
    #[default]
    Mi,
    Km,
    H,
}

#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "body_style", rename_all = "snake_case")]
pub enum BodyStyle {
    #[default]
    Coupe,
    Hatchback,
    Roadster,
    Sedan,
    Truck,
}

impl Editable for Vehicle {
    type Input = VehicleInput;

    fn subject(&self) -> Subject {
        let description = || format!("{} {} {}", self.year, self.make, self.model);
        let name = self.nickname.clone().unwrap_or_else(description);
        Subject { entity: Entity::Vehicle, id: self.id, name, vehicle_id: Some(self.id) }
    }

    fn edit_stamp(&self) -> EditStamp {
        EditStamp { at: self.edited_at, by: self.edited_by }
    }
}

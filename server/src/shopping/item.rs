use garde::Validate;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::activity::{Entity, Subject};
use crate::garage_access::{EditStamp, Editable, PatchInput};
use crate::values::{Name, Notes, Quantity, Timestamp};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShoppingItem {
    pub id: Uuid,
    pub garage_id: Uuid,
    pub part_id: Option<Uuid>,
    pub name: String,
    pub qty: Decimal,
    pub status: ShoppingStatus,
    pub assignee_id: Option<Uuid>,
    pub notes: Option<String>,
    /// When `qty` was added to the linked part's stock.
    pub restocked_at: Option<Timestamp>,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
    pub edited_at: Timestamp,
    pub edited_by: Uuid,
    pub revision: i64,
}

/// An item is open until it is bought.
#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "shopping_status", rename_all = "snake_case")]
pub enum ShoppingStatus {
    #[default]
    Needed,
    Ordered,
    PickedUp,
    Bought,
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShoppingItemInput {
    #[garde(skip)]
    pub id: Option<Uuid>,
    #[garde(skip)]
    pub part_id: Option<Uuid>,
    #[garde(dive)]
    pub name: Name,
    #[serde(default)]
    #[garde(dive)]
    pub qty: Quantity,
    #[serde(default)]
    #[garde(skip)]
    pub status: ShoppingStatus,
    /// An Editor or Admin; any other id is stored as null.
    #[garde(skip)]
    pub assignee_id: Option<Uuid>,
    #[serde(default)]
    #[garde(dive)]
    pub notes: Notes,
}

impl PatchInput for ShoppingItemInput {}

impl Editable for ShoppingItem {
    type Input = ShoppingItemInput;

    fn subject(&self) -> Subject {
        Subject {
            entity: Entity::ShoppingItem,
            id: self.id,
            name: self.name.clone(),
            vehicle_id: None,
        }
    }

    fn edit_stamp(&self) -> EditStamp {
        EditStamp { at: self.edited_at, by: self.edited_by }
    }
}

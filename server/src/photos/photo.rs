use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::activity::{Entity, Subject};
use crate::garage_access::{EditStamp, Editable, PatchInput};
use crate::values::{OptionalName, Timestamp};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Photo {
    pub id: Uuid,
    pub garage_id: Uuid,
    pub vehicle_id: Uuid,
    /// Set for a receipt or job photo; null for a gallery photo.
    pub service_entry_id: Option<Uuid>,
    pub storage_key: String,
    /// A path on this server.
    pub url: String,
    /// A path on this server.
    pub thumbnail_url: String,
    pub caption: Option<String>,
    pub width: i32,
    pub height: i32,
    pub taken_at: Timestamp,
    pub uploaded_by: Uuid,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
    pub edited_at: Timestamp,
    pub edited_by: Uuid,
    pub revision: i64,
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PhotoInput {
    #[serde(default)]
    #[garde(dive)]
    pub caption: OptionalName,
    #[garde(skip)]
    pub taken_at: Timestamp,
}

impl PatchInput for PhotoInput {}

impl Editable for Photo {
    type Input = PhotoInput;

    fn subject(&self) -> Subject {
        let name = match &self.caption {
            Some(caption) => format!("the photo “{caption}”"),
            None => "a photo".to_owned(),
        };
        Subject { entity: Entity::Photo, id: self.id, name, vehicle_id: Some(self.vehicle_id) }
    }

    fn edit_stamp(&self) -> EditStamp {
        EditStamp { at: self.edited_at, by: self.edited_by }
    }
}

pub async fn find_photo(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<Photo> {
    sqlx::query_as!(Photo, "SELECT * FROM photos WHERE id = $1", id).fetch_one(connection).await
}

pub async fn list_changed_photos(
    connection: &mut PgConnection,
    garage_id: Uuid,
    after_revision: i64,
) -> sqlx::Result<Vec<Photo>> {
    sqlx::query_as!(
        Photo,
        "SELECT * FROM photos WHERE garage_id = $1 AND revision > $2",
        garage_id,
        after_revision,
    )
    .fetch_all(connection)
    .await
}

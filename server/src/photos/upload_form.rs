//! Reads the multipart body of an upload. The file goes to disk, so a slow upload holds no memory.

use axum::extract::Multipart;
use axum::extract::multipart::{Field, MultipartError, MultipartRejection};
use axum::http::StatusCode;
use garde::Validate;
use serde::Deserialize;
use serde_json::{Map, Value};
use tokio::io::{AsyncSeekExt, AsyncWrite, AsyncWriteExt};
use utoipa::ToSchema;
use uuid::Uuid;

use super::MediaStore;
use crate::error::{ApiError, ApiResult};
use crate::validation::parse_input;
use crate::values::{OptionalName, Timestamp};

const MAX_FILE_BYTES: usize = 12 * 1024 * 1024;
/// For the names and values of all other fields together.
const MAX_TEXT_BYTES: usize = 64 * 1024;
pub const MAX_BODY_BYTES: usize = MAX_FILE_BYTES + MAX_TEXT_BYTES;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct PhotoUploadFields {
    pub id: Option<Uuid>,
    /// An entry that this vehicle does not have is stored as null.
    pub service_entry_id: Option<Uuid>,
    #[serde(default)]
    #[garde(dive)]
    pub caption: OptionalName,
    pub taken_at: Option<Timestamp>,
}

#[derive(ToSchema)]
pub struct PhotoUpload {
    /// A JPEG, PNG or WebP image of at most 12 MB and 50 megapixels.
    #[schema(value_type = String, format = Binary)]
    pub file: std::fs::File,
    #[serde(flatten)]
    pub fields: PhotoUploadFields,
}

pub async fn read_upload(
    multipart: Result<Multipart, MultipartRejection>,
    media_store: &MediaStore,
) -> ApiResult<PhotoUpload> {
    let mut multipart =
        multipart.map_err(|rejection| ApiError::BadRequest(rejection.body_text()))?;
    let mut file = None;
    let mut fields = Map::new();
    let mut remaining_text_bytes = MAX_TEXT_BYTES;
    while let Some(field) = multipart.next_field().await? {
        let name = field.name().unwrap_or_default().to_owned();
        if name == "file" {
            let mut temporary_file = media_store.create_temporary_file().await?;
            copy_field(field, &mut temporary_file, MAX_FILE_BYTES).await?;
            temporary_file.rewind().await?;
            file = Some(temporary_file.into_std().await);
        } else {
            let mut text = Vec::new();
            copy_field(field, &mut text, remaining_text_bytes).await?;
            remaining_text_bytes = remaining_text_bytes
                .checked_sub(name.len() + text.len())
                .ok_or(ApiError::PayloadTooLarge)?;
            // A form has no null, so an empty field stands for one.
            fields.insert(name, (!text.is_empty()).then(|| String::from_utf8_lossy(&text)).into());
        }
    }
    Ok(PhotoUpload {
        fields: parse_input(Value::Object(fields))?,
        file: file.ok_or_else(|| ApiError::invalid_field("file", "is required"))?,
    })
}

async fn copy_field(
    mut field: Field<'_>,
    output: &mut (impl AsyncWrite + Unpin),
    max_bytes: usize,
) -> ApiResult<()> {
    let mut remaining_bytes = max_bytes;
    while let Some(chunk) = field.chunk().await? {
        remaining_bytes =
            remaining_bytes.checked_sub(chunk.len()).ok_or(ApiError::PayloadTooLarge)?;
        output.write_all(&chunk).await?;
    }
    Ok(output.flush().await?)
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => Self::PayloadTooLarge,
            StatusCode::BAD_REQUEST => Self::BadRequest(error.body_text()),
            // The body stalled or was cut off. Clients retry a 408, and would discard a 400.
            _ => Self::Timeout,
        }
    }
}

use axum::extract::Multipart;
use axum::extract::multipart::MultipartRejection;
use axum::response::Response;
use uuid::Uuid;

use super::Photo;
use super::media_store::generate_storage_key;
use super::processing::ProcessedImage;
use super::upload_form::{PhotoUpload, PhotoUploadFields, read_upload};
use crate::activity::Action;
use crate::error::{ApiError, ApiResult};
use crate::garage_access::{Editable, GarageWrite, Role, Target, WriteHeaders, WriteRequest};
use crate::http::{Created, Path};
use crate::values::resolve_id;

const MAX_GALLERY_PHOTOS: i64 = 50;
const MAX_SERVICE_ENTRY_PHOTOS: i64 = 10;

/// Upload a photo to a vehicle's gallery or to one of its service entries (Editor)
#[utoipa::path(post, path = "/vehicles/{id}/photos", tag = "photos",
    params(("id" = Uuid, Path), WriteHeaders),
    request_body(content = PhotoUpload, content_type = "multipart/form-data"),
    responses((status = CREATED, body = Photo)))]
pub async fn upload_photo(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<Response> {
    let state = &request.state;
    // Authorizes, then releases the garage's lock while the file is received and decoded.
    drop(GarageWrite::begin(&request, Target::Vehicle(id), Role::Editor).await?);

    let PhotoUpload { file, fields } = read_upload(multipart, &state.media_store).await?;
    let image = state.image_processor.process_upload(file).await?;

    let mut write = GarageWrite::begin(&request, Target::Vehicle(id), Role::Editor).await?;
    let photo = insert_photo(&mut write, id, &fields, &image).await?;
    enforce_photo_limit(&mut write, &photo).await?;
    state.media_store.write_files(&photo.storage_key, &image).await?;
    write.commit(photo.subject().into_event(Action::Created, "added {}"), Created(photo)).await
}

async fn insert_photo(
    write: &mut GarageWrite,
    vehicle_id: Uuid,
    fields: &PhotoUploadFields,
    image: &ProcessedImage,
) -> sqlx::Result<Photo> {
    sqlx::query_as!(
        Photo,
        "INSERT INTO photos (
             id, garage_id, vehicle_id, service_entry_id, storage_key, caption, width, height,
             taken_at, uploaded_by, edited_by, created_at, edited_at
         )
         VALUES (
             $1, $2, $3, (SELECT id FROM service_entries WHERE id = $4 AND vehicle_id = $3),
             $5, $6, $7, $8, $9, $10, $10, $11, $11
         )
         RETURNING *",
        resolve_id(fields.id),
        write.garage_id,
        vehicle_id,
        fields.service_entry_id,
        generate_storage_key(),
        fields.caption.as_deref(),
        image.width,
        image.height,
        fields.taken_at.unwrap_or(write.edited_at),
        write.user_id,
        write.edited_at,
    )
    .fetch_one(write.connection())
    .await
}

async fn enforce_photo_limit(write: &mut GarageWrite, inserted: &Photo) -> ApiResult<()> {
    let photo_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM photos
           WHERE vehicle_id = $1 AND service_entry_id IS NOT DISTINCT FROM $2"#,
        inserted.vehicle_id,
        inserted.service_entry_id,
    )
    .fetch_one(write.connection())
    .await?;
    let max_count = match inserted.service_entry_id {
        Some(_) => MAX_SERVICE_ENTRY_PHOTOS,
        None => MAX_GALLERY_PHOTOS,
    };
    if photo_count > max_count { Err(ApiError::PhotoLimit) } else { Ok(()) }
}

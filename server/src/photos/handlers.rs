use axum::response::{NoContent, Response};
use uuid::Uuid;

use super::photo::{Photo, PhotoInput, find_photo};
use super::remove_deleted_files;
use crate::activity::Action;
use crate::error::ApiResult;
use crate::garage_access::{
    Editable, GarageRead, GarageWrite, Patch, ReadRequest, Role, Target, WriteHeaders, WriteRequest,
};
use crate::http::{Json, JsonResult, Path};

type PhotoPatch = Patch<PhotoInput>;

/// List a vehicle's photos, those of its service entries included, newest first
#[utoipa::path(get, path = "/vehicles/{id}/photos", tag = "photos", params(("id" = Uuid, Path)),
    responses((status = OK, body = Vec<Photo>)))]
pub async fn list_photos(
    request: ReadRequest,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Vec<Photo>>> {
    let mut read = GarageRead::begin(&request, Target::Vehicle(id)).await?;
    let photos = sqlx::query_as!(
        Photo,
        "SELECT * FROM photos WHERE vehicle_id = $1 ORDER BY taken_at DESC, id DESC",
        id,
    )
    .fetch_all(read.connection())
    .await?;
    Ok(Json(photos))
}

/// Get a photo's record
#[utoipa::path(get, path = "/photos/{id}", tag = "photos", params(("id" = Uuid, Path)),
    responses((status = OK, body = Photo)))]
pub async fn get_photo(request: ReadRequest, Path(id): Path<Uuid>) -> ApiResult<Json<Photo>> {
    let mut read = GarageRead::begin(&request, Target::Photo(id)).await?;
    Ok(Json(find_photo(read.connection(), id).await?))
}

/// Edit a photo's caption or time (Editor)
#[utoipa::path(patch, path = "/photos/{id}", tag = "photos",
    params(("id" = Uuid, Path), WriteHeaders),
    request_body = PhotoPatch, responses((status = OK, body = Photo)))]
pub async fn update_photo(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    body: JsonResult<PhotoPatch>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Photo(id), Role::Editor).await?;
    let Json(patch) = body?;
    let stored = find_photo(write.connection(), id).await?;
    let (mut write, edit) = write.resolve_patch(&stored, patch).await?;
    let photo = sqlx::query_as!(
        Photo,
        "UPDATE photos SET caption = $2, taken_at = $3, edited_at = $4, edited_by = $5
         WHERE id = $1 RETURNING *",
        id,
        edit.values.caption.as_deref(),
        edit.values.taken_at,
        edit.stamp.at,
        edit.stamp.by,
    )
    .fetch_one(write.connection())
    .await?;
    let event = edit.annotate_event(photo.subject().into_event(Action::Updated, "edited {}"));
    write.commit(event, Json(photo)).await
}

/// Delete a photo and its files (Editor)
#[utoipa::path(delete, path = "/photos/{id}", tag = "photos",
    params(("id" = Uuid, Path), WriteHeaders), responses((status = NO_CONTENT)))]
pub async fn delete_photo(request: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Photo(id), Role::Editor).await?;
    let photo = sqlx::query_as!(Photo, "DELETE FROM photos WHERE id = $1 RETURNING *", id)
        .fetch_one(write.connection())
        .await?;
    write.after_commit(remove_deleted_files(request.state));
    write.commit(photo.subject().into_event(Action::Deleted, "deleted {}"), NoContent).await
}

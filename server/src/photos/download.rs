use std::io::ErrorKind;

use axum::body::Body;
use axum::http::header;
use axum::response::{IntoResponse, Response};
use tokio_util::io::ReaderStream;
use uuid::Uuid;

use super::media_store::Variant;
use super::photo::find_photo;
use crate::error::{ApiError, ApiResult};
use crate::garage_access::{GarageRead, ReadRequest, Target};
use crate::http::Path;

const CHUNK_BYTES: usize = 64 * 1024;

/// Download a photo, at most 2048 pixels on its long edge
#[utoipa::path(get, path = "/photos/{id}/file", tag = "photos", params(("id" = Uuid, Path)),
    responses((status = OK, content_type = "image/jpeg")))]
pub async fn download_file(request: ReadRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    stream_file(&request, id, Variant::File).await
}

/// Download a photo's thumbnail, at most 640 pixels on its long edge
#[utoipa::path(get, path = "/photos/{id}/thumbnail", tag = "photos", params(("id" = Uuid, Path)),
    responses((status = OK, content_type = "image/jpeg")))]
pub async fn download_thumbnail(request: ReadRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    stream_file(&request, id, Variant::Thumbnail).await
}

async fn stream_file(request: &ReadRequest, id: Uuid, variant: Variant) -> ApiResult<Response> {
    let mut read = GarageRead::begin(request, Target::Photo(id)).await?;
    let photo = find_photo(read.connection(), id).await?;
    let file = match request.state.media_store.open_file(&photo.storage_key, variant).await {
        // The photo was deleted after this request's snapshot was taken.
        Err(error) if error.kind() == ErrorKind::NotFound => return Err(ApiError::NotFound),
        result => result?,
    };
    let headers = [
        (header::CONTENT_TYPE, "image/jpeg".to_owned()),
        (header::CONTENT_LENGTH, file.metadata().await?.len().to_string()),
    ];
    Ok((headers, Body::from_stream(ReaderStream::with_capacity(file, CHUNK_BYTES))).into_response())
}

//! Photos of vehicles and service entries, and their files.

mod cleanup;
mod download;
mod handlers;
mod media_store;
mod photo;
mod processing;
mod upload;
mod upload_form;

use axum::extract::DefaultBodyLimit;
pub use cleanup::{remove_deleted_files, remove_orphaned_files};
pub use media_store::MediaStore;
pub use photo::{Photo, list_changed_photos};
pub use processing::ImageProcessor;
use utoipa_axum::router::UtoipaMethodRouterExt;
use utoipa_axum::routes;

use crate::http::ApiRouter;

pub fn routes() -> ApiRouter {
    let upload_limit = DefaultBodyLimit::max(upload_form::MAX_BODY_BYTES);
    ApiRouter::new()
        .routes(routes!(handlers::list_photos, upload::upload_photo).layer(upload_limit))
        .routes(routes!(handlers::get_photo, handlers::update_photo, handlers::delete_photo))
        .routes(routes!(download::download_file))
        .routes(routes!(download::download_thumbnail))
}

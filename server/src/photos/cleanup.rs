use std::time::{Duration, SystemTime};

use super::MediaStore;
use crate::AppState;

/// A newer file without a row may belong to an upload that has yet to commit.
const ORPHAN_MIN_AGE: Duration = Duration::from_hours(24);
const LOOKUP_BATCH_SIZE: usize = 1000;

/// Removes the files of deleted photos, which a trigger lists in `deleted_media`.
/// A file that cannot be removed stays listed for the next call.
pub async fn remove_deleted_files(state: AppState) {
    if let Err(error) = drain_deleted_media(&state).await {
        tracing::error!("cannot remove the files of deleted photos: {error:#}");
    }
}

/// Removes the files that a crash or a failed commit left without a photo.
pub async fn remove_orphaned_files(state: &AppState) -> anyhow::Result<()> {
    drain_deleted_media(state).await?;
    let cutoff = SystemTime::now() - ORPHAN_MIN_AGE;
    let storage_keys = state.media_store.list_keys_written_before(cutoff).await?;
    for batch in storage_keys.chunks(LOOKUP_BATCH_SIZE) {
        let orphaned_keys = sqlx::query_scalar!(
            r#"SELECT key AS "key!" FROM unnest($1::text[]) AS key
               WHERE NOT EXISTS (SELECT FROM photos WHERE storage_key = key)"#,
            batch,
        )
        .fetch_all(&state.pool)
        .await?;
        remove_stored_files(&state.media_store, orphaned_keys).await;
    }
    Ok(())
}

async fn drain_deleted_media(state: &AppState) -> anyhow::Result<()> {
    let storage_keys =
        sqlx::query_scalar!("SELECT storage_key FROM deleted_media").fetch_all(&state.pool).await?;
    let removed_keys = remove_stored_files(&state.media_store, storage_keys).await;
    sqlx::query!("DELETE FROM deleted_media WHERE storage_key = ANY($1)", &removed_keys)
        .execute(&state.pool)
        .await?;
    Ok(())
}

/// Returns the keys whose files are gone. A failure must not keep the other keys' files on disk.
async fn remove_stored_files(media_store: &MediaStore, storage_keys: Vec<String>) -> Vec<String> {
    let mut removed_keys = Vec::new();
    for storage_key in storage_keys {
        match media_store.remove_files(&storage_key).await {
            Ok(()) => removed_keys.push(storage_key),
            Err(error) => tracing::error!(%storage_key, %error, "cannot remove a photo's files"),
        }
    }
    removed_keys
}

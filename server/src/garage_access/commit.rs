use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use crate::AppState;
use crate::error::{ApiError, ApiResult};
use crate::live::GarageRevision;

/// Locks garages and increments their revisions, for an owner-role write that is not a member's
/// edit of one garage. Locking in id order prevents deadlocks.
pub async fn lock_garages(
    connection: &mut PgConnection,
    garage_ids: &[Uuid],
) -> sqlx::Result<Vec<GarageRevision>> {
    sqlx::query_as!(
        GarageRevision,
        "WITH locked AS (SELECT id FROM garages WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE)
         UPDATE garages SET revision = revision + 1 FROM locked WHERE garages.id = locked.id
         RETURNING garages.id AS garage_id, revision",
        garage_ids,
    )
    .fetch_all(connection)
    .await
}

/// Commits, announces `revisions` to event streams, then runs `after_commit`.
///
/// axum drops a handler whose client disconnects, while a commit under way still succeeds. These
/// steps therefore run in a task of their own.
pub async fn commit_and_publish(
    state: &AppState,
    transaction: PgTransaction<'static>,
    revisions: Vec<GarageRevision>,
    after_commit: impl Future<Output = ()> + Send + 'static,
) -> ApiResult<()> {
    let events = state.events.clone();
    let task = state.tasks.spawn(async move {
        transaction.commit().await?;
        for revision in revisions {
            events.publish_revision(revision);
        }
        after_commit.await;
        Ok(())
    });
    task.await.map_err(ApiError::internal)?
}

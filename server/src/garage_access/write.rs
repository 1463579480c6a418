use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use futures_util::future::BoxFuture;
use sqlx::types::Json;
use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use super::{Edit, EditStamp, Editable, Patch, Role, Target, WriteRequest, commit_and_publish};
use crate::AppState;
use crate::activity::{Action, Event};
use crate::error::{ApiError, ApiResult};
use crate::live::GarageRevision;
use crate::values::Timestamp;

/// A member's write to one garage. It holds the garage's lock; dropping it rolls back.
pub struct GarageWrite {
    transaction: PgTransaction<'static>,
    state: AppState,
    idempotency_key: Option<Uuid>,
    commit_hooks: Vec<BoxFuture<'static, ()>>,
    pub garage_id: Uuid,
    /// The revision that this write commits as.
    pub revision: i64,
    pub user_id: Uuid,
    pub role: Role,
    /// When the user made the change, which is earlier than now for an offline edit.
    pub edited_at: Timestamp,
}

impl GarageWrite {
    /// Locks the garage of `target`. Fails with the logged outcome for a repeated idempotency key,
    /// 404 for a missing target or a non-member, and 403 for a role below `minimum_role`.
    pub async fn begin(
        request: &WriteRequest,
        target: Target,
        minimum_role: Role,
    ) -> ApiResult<Self> {
        let transaction = request.state.pool.begin().await?;
        Self::begin_in(transaction, request, target, minimum_role).await
    }

    /// Like [`Self::begin`], in a transaction that has already run owner-role statements.
    pub async fn begin_in(
        mut transaction: PgTransaction<'static>,
        request: &WriteRequest,
        target: Target,
        minimum_role: Role,
    ) -> ApiResult<Self> {
        let (table, id) = target.table_and_id();
        let lock = sqlx::query!(
            r#"SELECT logged_status, logged_error_code, locked_garage_id, new_revision, caller_role,
                      locked_at AS "locked_at!"
               FROM begin_garage_write($1, $2, $3, $4)"#,
            request.user_id,
            request.headers.idempotency_key,
            table,
            id,
        )
        .fetch_one(&mut *transaction)
        .await?;

        if let Some(status) = lock.logged_status {
            return Err(replay_outcome(status, lock.logged_error_code.as_deref())?);
        }
        let (Some(garage_id), Some(revision), Some(role)) =
            (lock.locked_garage_id, lock.new_revision, lock.caller_role)
        else {
            return Err(ApiError::NotFound);
        };
        if role < minimum_role {
            return Err(ApiError::Forbidden);
        }
        Ok(Self {
            transaction,
            state: request.state.clone(),
            idempotency_key: request.headers.idempotency_key,
            commit_hooks: Vec::new(),
            garage_id,
            revision,
            user_id: request.user_id,
            role,
            edited_at: request.headers.edited_at.unwrap_or(lock.locked_at).min(lock.locked_at),
        })
    }

    pub fn connection(&mut self) -> &mut PgConnection {
        &mut self.transaction
    }

    /// Runs `hook` after a successful commit, even if the client has disconnected.
    pub fn after_commit(&mut self, hook: impl Future<Output = ()> + Send + 'static) {
        self.commit_hooks.push(Box::pin(hook));
    }

    /// Applies `patch` to a copy of `stored`. When it loses a conflict, commits only an event with
    /// the lost values and fails with 409, so call this before changing any row.
    pub async fn resolve_patch<R: Editable>(
        self,
        stored: &R,
        patch: Patch<R::Input>,
    ) -> ApiResult<(Self, Edit<R::Input>)> {
        let edit = patch.apply_to(stored, EditStamp { at: self.edited_at, by: self.user_id })?;
        if !edit.is_superseded() {
            return Ok((self, edit));
        }
        let event = edit.annotate_event(stored.subject().into_event(Action::Updated, "edited {}"));
        let (status, code) = ApiError::Superseded.status_and_code();
        self.finish(event, status, Some(code)).await?;
        Err(ApiError::Superseded)
    }

    /// Commits and returns `response`. `event` is `None` for a write that changed nothing.
    pub async fn commit(
        self,
        event: impl Into<Option<Event>>,
        response: impl IntoResponse,
    ) -> ApiResult<Response> {
        let response = response.into_response();
        self.finish(event.into(), response.status(), None).await?;
        Ok(response)
    }

    async fn finish(
        mut self,
        event: Option<Event>,
        status: StatusCode,
        error_code: Option<&str>,
    ) -> ApiResult<()> {
        sqlx::query!(
            "SELECT FROM finish_garage_write($1, $2, $3, $4, $5, $6)",
            self.user_id,
            self.idempotency_key,
            self.garage_id,
            i32::from(status.as_u16()),
            error_code,
            event.map(Json) as _,
        )
        .execute(&mut *self.transaction)
        .await?;

        let revision = GarageRevision { garage_id: self.garage_id, revision: self.revision };
        let run_hooks = async move {
            for hook in self.commit_hooks {
                hook.await;
            }
        };
        commit_and_publish(&self.state, self.transaction, vec![revision], run_hooks).await
    }
}

fn replay_outcome(status: i32, error_code: Option<&str>) -> anyhow::Result<ApiError> {
    match error_code {
        None => Ok(ApiError::Replayed(StatusCode::from_u16(status.try_into()?)?)),
        // Every other failure rolls back, and so is never logged.
        Some("superseded") => Ok(ApiError::Superseded),
        Some(code) => anyhow::bail!("unexpected error_code {code:?} in mutation_log"),
    }
}

use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use super::{ReadRequest, Role, Target};
use crate::error::ApiResult;

/// As the `after_revision` of a `list_changed_…` function, selects every record.
pub const BEFORE_FIRST_REVISION: i64 = -1;

/// A read-only snapshot, restricted to the caller's garages.
pub struct GarageRead {
    transaction: PgTransaction<'static>,
    pub garage_id: Uuid,
    pub role: Role,
}

impl GarageRead {
    /// Fails with 404 unless `target` exists in a garage of which the caller is a member.
    pub async fn begin(request: &ReadRequest, target: Target) -> ApiResult<Self> {
        let pool = &request.state.pool;
        let mut transaction =
            pool.begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY").await?;
        let (table, id) = target.table_and_id();
        let membership = sqlx::query!(
            r#"SELECT garage_id AS "garage_id!", role AS "role!" FROM begin_garage_read($1, $2, $3)"#,
            request.user_id,
            table,
            id,
        )
        .fetch_one(&mut *transaction)
        .await?;
        Ok(Self { transaction, garage_id: membership.garage_id, role: membership.role })
    }

    pub fn connection(&mut self) -> &mut PgConnection {
        &mut self.transaction
    }
}

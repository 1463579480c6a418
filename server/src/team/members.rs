use axum::http::StatusCode;
use axum::response::Response;
use garde::Validate;
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::events::{describe_removal, describe_role_change};
use crate::activity::FieldChange;
use crate::error::{ApiError, ApiResult};
use crate::garage_access::{
    GarageRead, GarageWrite, ReadRequest, Role, Target, WriteHeaders, WriteRequest,
};
use crate::http::{Json, JsonResult, Path};
use crate::values::Timestamp;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    /// The same as `userId`.
    pub id: Uuid,
    pub user_id: Uuid,
    pub garage_id: Uuid,
    pub role: Role,
    pub joined_at: Timestamp,
    pub display_name: String,
    pub email: String,
    pub revision: i64,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct MemberInput {
    role: Role,
}

/// List a garage's members, longest-standing first
#[utoipa::path(get, path = "/garages/{id}/members", tag = "team", params(("id" = Uuid, Path)),
    responses((status = OK, body = Vec<Member>)))]
pub async fn list_members(
    request: ReadRequest,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Vec<Member>>> {
    let mut read = GarageRead::begin(&request, Target::Garage(id)).await?;
    Ok(Json(list_changed_members(read.connection(), id, -1).await?))
}

/// Change a member's role (Admin)
#[utoipa::path(patch, path = "/garages/{id}/members/{userId}", tag = "team",
    params(("id" = Uuid, Path), ("userId" = Uuid, Path), WriteHeaders),
    request_body = MemberInput, responses((status = OK, body = Member)))]
pub async fn update_member(
    request: WriteRequest,
    Path((id, user_id)): Path<(Uuid, Uuid)>,
    input: JsonResult<MemberInput>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Garage(id), Role::Admin).await?;
    let Json(MemberInput { role }) = input?;
    let stored = fetch_member(write.connection(), id, user_id).await?;
    let Some(change) = FieldChange::between("role", json!(stored.role), json!(role)) else {
        return write.commit(None, Json(stored)).await;
    };
    require_other_admin(write.connection(), id, user_id).await?;

    sqlx::query!(
        "UPDATE memberships SET role = $3 WHERE garage_id = $1 AND user_id = $2",
        id,
        user_id,
        role,
    )
    .execute(write.connection())
    .await?;
    let member = Member { role, revision: write.revision, ..stored };
    let event = describe_role_change(request.user_id, &member).with_changes([change]);
    write.commit(event, Json(member)).await
}

/// Remove a member (Admin), or leave the garage
#[utoipa::path(delete, path = "/garages/{id}/members/{userId}", tag = "team",
    params(("id" = Uuid, Path), ("userId" = Uuid, Path), WriteHeaders),
    responses((status = NO_CONTENT)))]
pub async fn remove_member(
    request: WriteRequest,
    Path((id, user_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Response> {
    let minimum_role = if user_id == request.user_id { Role::Viewer } else { Role::Admin };
    let mut write = GarageWrite::begin(&request, Target::Garage(id), minimum_role).await?;
    let member = fetch_member(write.connection(), id, user_id).await?;
    require_other_admin(write.connection(), id, user_id).await?;

    sqlx::query!("DELETE FROM memberships WHERE garage_id = $1 AND user_id = $2", id, user_id)
        .execute(write.connection())
        .await?;
    write.commit(describe_removal(request.user_id, &member), StatusCode::NO_CONTENT).await
}

/// The last-Admin rule. The caller must hold the garage's lock.
pub async fn require_other_admin(
    connection: &mut PgConnection,
    garage_id: Uuid,
    user_id: Uuid,
) -> ApiResult<()> {
    let has_other_admin = sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM memberships WHERE garage_id = $1 AND user_id <> $2 AND role = 'admin'
           ) AS "exists!""#,
        garage_id,
        user_id,
    )
    .fetch_one(connection)
    .await?;
    if has_other_admin { Ok(()) } else { Err(ApiError::LastAdmin) }
}

pub async fn list_changed_members(
    connection: &mut PgConnection,
    garage_id: Uuid,
    revision: i64,
) -> sqlx::Result<Vec<Member>> {
    sqlx::query_as!(
        Member,
        "SELECT memberships.*, id, display_name, email FROM memberships JOIN users ON id = user_id
         WHERE garage_id = $1 AND revision > $2 ORDER BY joined_at, id",
        garage_id,
        revision,
    )
    .fetch_all(connection)
    .await
}

async fn fetch_member(
    connection: &mut PgConnection,
    garage_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Member> {
    sqlx::query_as!(
        Member,
        "SELECT memberships.*, id, display_name, email FROM memberships JOIN users ON id = user_id
         WHERE garage_id = $1 AND user_id = $2",
        garage_id,
        user_id,
    )
    .fetch_one(connection)
    .await
}

use axum::response::{NoContent, Response};
use garde::Validate;
use serde::Deserialize;
use serde_json::json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::events::{describe_removal, describe_role_change};
use super::member::{Member, find_member, list_changed_members, require_other_admin};
use crate::activity::FieldChange;
use crate::error::ApiResult;
use crate::garage_access::{
    BEFORE_FIRST_REVISION, GarageRead, GarageWrite, ReadRequest, Role, Target, WriteHeaders,
    WriteRequest,
};
use crate::http::{Json, JsonResult, Path};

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
    Ok(Json(list_changed_members(read.connection(), id, BEFORE_FIRST_REVISION).await?))
}

/// Change a member's role (Admin)
#[utoipa::path(patch, path = "/garages/{id}/members/{userId}", tag = "team",
    params(("id" = Uuid, Path), ("userId" = Uuid, Path), WriteHeaders),
    request_body = MemberInput, responses((status = OK, body = Member)))]
pub async fn update_member(
    request: WriteRequest,
    Path((id, user_id)): Path<(Uuid, Uuid)>,
    body: JsonResult<MemberInput>,
) -> ApiResult<Response> {
    let mut write = GarageWrite::begin(&request, Target::Garage(id), Role::Admin).await?;
    let Json(MemberInput { role }) = body?;
    let stored = find_member(write.connection(), id, user_id).await?;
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
    let member = find_member(write.connection(), id, user_id).await?;
    require_other_admin(write.connection(), id, user_id).await?;

    sqlx::query!("DELETE FROM memberships WHERE garage_id = $1 AND user_id = $2", id, user_id)
        .execute(write.connection())
        .await?;
    write.commit(describe_removal(request.user_id, &member), NoContent).await
}

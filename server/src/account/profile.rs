use axum::extract::State;
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::user::{User, find_user, lock_user_garages};
use crate::AppState;
use crate::activity::insert_event;
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::garage_access::commit_and_publish;
use crate::http::Json;
use crate::live::GarageRevision;
use crate::team::events::describe_name_change;
use crate::values::Name;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccountInput {
    #[garde(dive)]
    display_name: Name,
}

/// Get the caller's account
#[utoipa::path(get, path = "/me", tag = "account", responses((status = OK, body = User)))]
pub async fn get_account(
    State(state): State<AppState>,
    caller: AuthenticatedUser,
) -> ApiResult<Json<User>> {
    Ok(Json(find_user(&state.pool, caller.user_id).await?))
}

/// Change the caller's display name
#[utoipa::path(patch, path = "/me", tag = "account",
    request_body = AccountInput, responses((status = OK, body = User)))]
pub async fn update_account(
    State(state): State<AppState>,
    AuthenticatedUser { user_id, .. }: AuthenticatedUser,
    Json(input): Json<AccountInput>,
) -> ApiResult<Json<User>> {
    let mut transaction = state.pool.begin().await?;
    let update = sqlx::query!(
        "UPDATE users SET display_name = $2 WHERE id = $1 AND display_name <> $2",
        user_id,
        input.display_name.as_str(),
    )
    .execute(&mut *transaction)
    .await?;
    let revisions = match update.rows_affected() {
        0 => Vec::new(),
        _ => record_name_change(&mut transaction, user_id).await?,
    };
    let user = find_user(&mut *transaction, user_id).await?;
    commit_and_publish(&state, transaction, revisions, async {}).await?;
    Ok(Json(user))
}

async fn record_name_change(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<GarageRevision>> {
    let revisions = lock_user_garages(connection, user_id).await?;
    // The update fires the revision trigger, so phones pull the member records again.
    sqlx::query!("UPDATE memberships SET revision = revision WHERE user_id = $1", user_id)
        .execute(&mut *connection)
        .await?;
    for revision in &revisions {
        insert_event(connection, revision.garage_id, user_id, describe_name_change(user_id))
            .await?;
    }
    Ok(revisions)
}

use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::activity::{Entity, Subject};
use crate::garage_access::{PatchInput, Role};
use crate::validation::require_rule;
use crate::values::{Text, Timestamp};

type GarageName = Text<60>;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Garage {
    pub id: Uuid,
    pub name: String,
    pub currency: String,
    pub created_by: Uuid,
    pub created_at: Timestamp,
    pub revision: i64,
}

/// A garage as one of its members sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GarageSummary {
    #[serde(flatten)]
    pub garage: Garage,
    pub role: Role,
    pub member_count: i64,
    /// Archived vehicles are not counted.
    pub vehicle_count: i64,
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
pub struct GarageInput {
    #[garde(skip)]
    pub id: Option<Uuid>,
    #[garde(dive)]
    pub name: GarageName,
    /// An ISO 4217 code.
    #[serde(default = "get_default_currency")]
    #[garde(custom(validate_currency))]
    #[schema(pattern = "^[A-Z]{3}$", example = "USD")]
    pub currency: String,
}

impl PatchInput for GarageInput {}

fn get_default_currency() -> String {
    "USD".to_owned()
}

fn validate_currency(code: &str, _context: &()) -> garde::Result {
    let is_valid = code.len() == 3 && code.bytes().all(|byte| byte.is_ascii_uppercase());
    require_rule(is_valid, "must be an ISO 4217 code such as USD")
}

impl Garage {
    pub fn subject(&self) -> Subject {
        Subject { entity: Entity::Garage, id: self.id, name: self.name.clone(), vehicle_id: None }
    }
}

pub async fn find_garage(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<Garage> {
    sqlx::query_as!(
        Garage,
        "SELECT id, name, currency, created_by, created_at, revision FROM garages WHERE id = $1",
        id,
    )
    .fetch_one(connection)
    .await
}

pub async fn find_garage_summary(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    garage_id: Uuid,
) -> sqlx::Result<GarageSummary> {
    let mut summaries = list_garage_summaries(executor, user_id, Some(garage_id)).await?;
    summaries.pop().ok_or(sqlx::Error::RowNotFound)
}

/// Lists the user's garages in the order of joining, or only the one with `garage_id`.
pub async fn list_garage_summaries(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    garage_id: Option<Uuid>,
) -> sqlx::Result<Vec<GarageSummary>> {
    sqlx::query!(
        r#"SELECT g.id, g.name, g.currency, g.created_by, g.created_at, g.revision, m.role,
                  (SELECT count(*) FROM memberships WHERE garage_id = g.id) AS "member_count!",
                  (SELECT count(*) FROM vehicles WHERE garage_id = g.id AND NOT archived)
                      AS "vehicle_count!"
           FROM memberships m JOIN garages g ON g.id = m.garage_id
           WHERE m.user_id = $1 AND ($2::uuid IS NULL OR g.id = $2)
           ORDER BY m.joined_at, g.id"#,
        user_id,
        garage_id,
    )
    .map(|row| GarageSummary {
        garage: Garage {
            id: row.id,
            name: row.name,
            currency: row.currency,
            created_by: row.created_by,
            created_at: row.created_at,
            revision: row.revision,
        },
        role: row.role,
        member_count: row.member_count,
        vehicle_count: row.vehicle_count,
    })
    .fetch_all(executor)
    .await
}

//! Scheduled maintenance. Every instance schedules every job, and the first to claim a run does it.

mod scheduler;

use chrono::{DateTime, DurationRound, TimeDelta, Utc};
pub use scheduler::{HOURLY_SCHEDULE, start_scheduler};
use sqlx::PgPool;

use crate::AppState;
use crate::photos::remove_orphaned_files;
use crate::values::Timestamp;

#[derive(Clone, Copy)]
pub enum Job {
    ExpireInvites,
    DeleteExpiredCredentials,
    PruneFeed,
    RemoveOrphanedMedia,
}

impl Job {
    pub const ALL: [Self; 4] = [
        Self::ExpireInvites,
        Self::DeleteExpiredCredentials,
        Self::PruneFeed,
        Self::RemoveOrphanedMedia,
    ];

    pub fn name(self) -> &'static str {
        match self {
            Self::ExpireInvites => "expire_invites",
            Self::DeleteExpiredCredentials => "delete_expired_credentials",
            Self::PruneFeed => "prune_feed",
            Self::RemoveOrphanedMedia => "remove_orphaned_media",
        }
    }

    fn period(self) -> TimeDelta {
        match self {
            Self::ExpireInvites | Self::DeleteExpiredCredentials => TimeDelta::hours(1),
            Self::PruneFeed | Self::RemoveOrphanedMedia => TimeDelta::days(1),
        }
    }

    /// Runs the job unless an instance has claimed the period that contains `now`, and returns
    /// whether it ran. The next period's run makes up for one that fails.
    pub async fn run_if_due(self, state: &AppState, now: DateTime<Utc>) -> anyhow::Result<bool> {
        let claim = sqlx::query!(
            "INSERT INTO job_runs (name, period_start) VALUES ($1, $2)
             ON CONFLICT (name) DO UPDATE SET period_start = $2 WHERE job_runs.period_start < $2",
            self.name(),
            Timestamp(now.duration_trunc(self.period())?),
        )
        .execute(&state.pool)
        .await?;
        if claim.rows_affected() == 0 {
            return Ok(false);
        }
        match self {
            Self::ExpireInvites => expire_invites(&state.pool).await?,
            Self::DeleteExpiredCredentials => delete_expired_credentials(&state.pool).await?,
            Self::PruneFeed => prune_feed(&state.pool).await?,
            Self::RemoveOrphanedMedia => remove_orphaned_files(state).await?,
        }
        Ok(true)
    }
}

async fn expire_invites(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE invites SET status = 'expired' WHERE status = 'pending' AND expires_at <= now()"
    )
    .execute(pool)
    .await?;
    // An invite may hold the address of someone who never signed up.
    sqlx::query!("DELETE FROM invites WHERE expires_at < now() - interval '30 days'")
        .execute(pool)
        .await?;
    Ok(())
}

async fn delete_expired_credentials(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM email_challenges WHERE expires_at <= now()").execute(pool).await?;
    sqlx::query!("DELETE FROM sessions WHERE expires_at <= now()").execute(pool).await?;
    // A rotated token is kept only so that its reuse can be detected.
    sqlx::query!(
        "DELETE FROM refresh_tokens token USING sessions
         WHERE sessions.id = token.session_id AND token.created_at < now() - interval '180 days'
           AND (current_token_hash IN (token.token_hash, token.parent_hash)) IS NOT TRUE"
    )
    .execute(pool)
    .await?;
    Ok(())
}

async fn prune_feed(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM activity_events WHERE at < now() - interval '12 months'")
        .execute(pool)
        .await?;
    Ok(())
}

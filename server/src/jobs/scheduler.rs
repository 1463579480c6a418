use chrono::Utc;
use tokio_cron_scheduler::{Job as CronJob, JobScheduler};

use super::Job;
use crate::AppState;

/// Five past every hour, so that instances whose clocks differ slightly agree on the period.
pub const HOURLY_SCHEDULE: &str = "0 5 * * * *";

/// Runs the due jobs on `schedule`, a cron expression whose first field is the second.
pub async fn start_scheduler(state: AppState, schedule: &str) -> anyhow::Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    let cron_job = CronJob::new_async(schedule, move |_id, _scheduler| {
        Box::pin(state.tasks.track_future(run_due_jobs(state.clone())))
    })?;
    scheduler.add(cron_job).await?;
    scheduler.start().await?;
    Ok(scheduler)
}

async fn run_due_jobs(state: AppState) {
    state.rate_limits.remove_idle_keys();
    for job in Job::ALL {
        match job.run_if_due(&state, Utc::now()).await {
            Ok(true) => tracing::info!(job = job.name(), "job finished"),
            Ok(false) => {}
            Err(error) => tracing::error!(job = job.name(), "job failed: {error:#}"),
        }
    }
}

use chrono::Utc;
use tokio_cron_scheduler::{Job as CronJob, JobScheduler};

use super::Job;
use crate::AppState;

/// Five past every hour, so that instances whose clocks differ slightly agree on the period.
const SCHEDULE: &str = "0 5 * * * *";

pub async fn start_scheduler(state: AppState) -> anyhow::Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    let cron_job = CronJob::new_async(SCHEDULE, move |_id, _scheduler| {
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

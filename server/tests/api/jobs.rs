use std::fs::File;
use std::time::{Duration, SystemTime};

use chrono::{DateTime, TimeDelta, Utc};
use pitcart_server::jobs::{Job, start_scheduler};
use serde_json::json;

use crate::support::{JsonExt, TestApp, TestGarage};

const STORAGE_KEY: &str = "6f1c1f0e-5a55-4c5e-9d55-3f4f0a1b2c3d.jpg";

/// Runs `job` for tomorrow, a period that the server's own scheduler cannot have claimed.
async fn run_job(app: &TestApp, job: Job) {
    assert!(job.run_if_due(&app.state, Utc::now() + TimeDelta::days(1)).await.unwrap());
}

fn backdate_media_files(app: &TestApp, age: Duration) {
    for path in app.list_media_files() {
        File::open(path).unwrap().set_modified(SystemTime::now() - age).unwrap();
    }
}

#[tokio::test]
async fn scheduler_runs_every_job_when_its_schedule_fires() {
    let garage = TestGarage::start().await;
    garage.send_invite("dana@example.com", "viewer").await;
    garage.app.backdate_column("invites", "expires_at", "8 days").await;

    let mut scheduler = start_scheduler(garage.app.state.clone(), "* * * * * *").await.unwrap();
    garage.app.wait_for_rows("job_runs", Job::ALL.len()).await;
    scheduler.shutdown().await.unwrap();

    assert_eq!(garage.app.count_rows("invites WHERE status = 'expired'").await, 1);
}

#[tokio::test]
async fn two_instances_run_each_job_once_per_period() {
    let first = TestApp::start().await;
    let second = first.start_second_instance().await;
    let start: DateTime<Utc> = "2125-09-08T00:05:00Z".parse().unwrap();
    let clock_skew = TimeDelta::seconds(90);

    for job in Job::ALL {
        for now in [start, start + TimeDelta::days(1)] {
            let (first_run, second_run) = tokio::join!(
                job.run_if_due(&first.state, now),
                job.run_if_due(&second.state, now + clock_skew),
            );

            assert_ne!(first_run.unwrap(), second_run.unwrap(), "{} at {now}", job.name());
        }
    }
}

#[tokio::test]
async fn invites_are_marked_expired_and_deleted_30_days_later() {
    let garage = TestGarage::start().await;
    garage.send_invite("deleted@example.com", "viewer").await;
    garage.app.backdate_column("invites", "expires_at", "30 days").await;
    garage.send_invite("expired@example.com", "viewer").await;
    garage.app.backdate_column("invites", "expires_at", "8 days").await;
    garage.send_invite("pending@example.com", "viewer").await;

    run_job(&garage.app, Job::ExpireInvites).await;

    let invites = garage.get_json(garage.path("/invites")).await;
    assert_eq!(invites.pluck_field("email"), json!(["pending@example.com", "expired@example.com"]));
    assert_eq!(garage.app.count_rows("invites WHERE status = 'expired'").await, 1);
}

#[tokio::test]
async fn feed_keeps_12_months() {
    let garage = TestGarage::start().await;
    garage.app.backdate_column("activity_events", "at", "2 months").await;
    garage.add_part("Oil filter", "3").await;
    garage.app.backdate_column("activity_events", "at", "11 months").await;

    run_job(&garage.app, Job::PruneFeed).await;

    assert_eq!(garage.get_json(garage.path("/feed")).await.pluck_field("entity"), json!(["part"]));
}

#[tokio::test]
async fn expired_sessions_and_codes_are_deleted() {
    let app = TestApp::start().await;
    app.sign_in_by_magic_link("expired@example.com").await;
    app.request_magic_link("expired@example.com").await;
    app.backdate_column("sessions", "expires_at", "181 days").await;
    app.backdate_column("email_challenges", "expires_at", "181 days").await;
    let active_user = app.sign_in_by_magic_link("active@example.com").await;
    let active_mail = app.request_magic_link("active@example.com").await;

    run_job(&app, Job::DeleteExpiredCredentials).await;

    assert_eq!(
        (app.count_rows("sessions").await, app.count_rows("email_challenges").await),
        (1, 1)
    );
    active_user.get("/me").await.expect_status(200);
    app.submit_magic_token(active_mail.token()).await.expect_status(200);
}

#[tokio::test]
async fn old_refresh_tokens_are_deleted_unless_they_are_valid() {
    let app = TestApp::start().await;
    let mut user = app.sign_up("Dana").await;
    for _ in 0..3 {
        user = app.build_user(&app.submit_refresh_token(&user.refresh_token).await.body);
    }
    app.backdate_column("refresh_tokens", "created_at", "181 days").await;

    run_job(&app, Job::DeleteExpiredCredentials).await;

    assert_eq!(app.count_rows("refresh_tokens").await, 2);
    app.submit_refresh_token(&user.refresh_token).await.expect_status(200);
}

#[tokio::test]
async fn only_files_without_a_photo_are_removed() {
    let garage = TestGarage::start().await;
    garage.upload_photo(&garage.add_vehicle().await).await;
    let directory = garage.app.media_directory.path().join("thumbnails");
    File::create(directory.join(STORAGE_KEY)).unwrap();
    File::create(directory.join("README.txt")).unwrap();
    backdate_media_files(&garage.app, Duration::from_hours(25));

    run_job(&garage.app, Job::RemoveOrphanedMedia).await;

    assert!(!directory.join(STORAGE_KEY).exists());
    assert_eq!(garage.app.list_media_files().len(), 3);
}

#[tokio::test]
async fn file_of_an_upload_that_may_still_commit_is_kept() {
    let app = TestApp::start().await;
    let path = app.media_directory.path().join("photos").join(STORAGE_KEY);
    File::create(&path).unwrap();

    run_job(&app, Job::RemoveOrphanedMedia).await;

    assert!(path.exists());
}

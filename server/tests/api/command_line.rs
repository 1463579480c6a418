use std::process::{Command, Output};

use sqlx::ConnectOptions;

use crate::support::{JsonExt, TestGarage};

fn run_binary(subcommand: &str, variables: &[(&str, &str)]) -> Output {
    let mut command = Command::new(env!("CARGO_BIN_EXE_pitcart-server"));
    command.arg(subcommand).env_clear().envs(variables.iter().copied()).output().unwrap()
}

#[test]
fn openapi_document_is_current() {
    let output = run_binary("openapi", &[]);

    assert!(
        output.stdout
            == std::fs::read(concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json")).unwrap(),
        "openapi.json is stale; in server/, run: cargo run -- openapi > openapi.json"
    );
}

#[test]
fn server_names_a_missing_setting() {
    let output = run_binary("serve", &[]);

    assert_eq!(output.status.code(), Some(1));
    assert_eq!(String::from_utf8_lossy(&output.stderr), "Error: DATABASE_URL is not set\n");
}

#[test]
fn server_refuses_a_short_secret() {
    let output = run_binary(
        "serve",
        &[
            ("DATABASE_URL", "postgres://localhost/unused"),
            ("JWT_SECRET", &"s".repeat(31)),
            ("SMTP_URL", "smtp://localhost"),
            ("MAIL_FROM", "pitcart@example.com"),
            ("PUBLIC_URL", "http://localhost"),
            ("MEDIA_DIRECTORY", "unused"),
        ],
    );

    assert_eq!(output.status.code(), Some(1));
    assert_eq!(
        String::from_utf8_lossy(&output.stderr),
        "Error: JWT_SECRET must have at least 32 bytes\n"
    );
}

#[tokio::test]
async fn reset_epochs_makes_a_current_cursor_reset() {
    let garage = TestGarage::start().await;
    let changes = garage.get_json(garage.path("/changes")).await;
    let database_url = garage.app.database.connect_options().to_url_lossy();

    let output = run_binary("reset-epochs", &[("DATABASE_URL", database_url.as_str())]);

    assert_eq!(String::from_utf8_lossy(&output.stdout), "Garage epochs replaced: 1\n");
    let path = garage.path(&format!("/changes?since={}", changes.text("cursor")));
    assert_eq!(garage.get_json(path).await["isReset"], true);
}

//! The database policy alone: these statements run as the restricted role, with no handler.

use serde_json::{Value, json};
use sqlx::{AssertSqlSafe, PgPool};

use crate::support::{TestGarage, TestUser, list_garage_tables};

const INSUFFICIENT_PRIVILEGE: &str = "42501";

/// A garage with a row in every garage table.
async fn start_filled_garage() -> TestGarage {
    let garage = TestGarage::start().await;
    garage.add_all_records().await;
    garage
        .create_record(
            garage.path("/invites"),
            json!({ "email": "new@example.com", "role": "viewer" }),
        )
        .await;
    let part_id = garage.add_part("Spare", "1").await;
    garage
        .admin
        .delete(format!("/parts/{part_id}"))
        .with_idempotency_key(&part_id)
        .await
        .expect_status(204);
    garage
}

/// Runs `statement` as `user` and rolls it back. A policy denies either with an error or by
/// hiding every row.
async fn is_permitted(
    pool: &PgPool,
    user: &TestUser,
    statement: String,
    parameter: &Value,
) -> bool {
    let mut transaction = pool.begin().await.unwrap();
    sqlx::query("SELECT assume_member_role($1::uuid)")
        .bind(&user.id)
        .execute(&mut *transaction)
        .await
        .unwrap();
    let result =
        sqlx::query(AssertSqlSafe(statement)).bind(parameter).execute(&mut *transaction).await;
    transaction.rollback().await.unwrap();
    match result {
        Ok(result) => result.rows_affected() > 0,
        // An inserted copy reaches the unique index only after passing the policy.
        Err(sqlx::Error::Database(error)) if error.is_unique_violation() => true,
        Err(sqlx::Error::Database(error)) if error.code().unwrap() == INSUFFICIENT_PRIVILEGE => {
            false
        }
        Err(error) => panic!("unexpected database error: {error}"),
    }
}

/// Lists the tables on which the database lets `user` run `command`.
async fn list_permitted_tables(garage: &TestGarage, user: &TestUser, command: &str) -> Vec<String> {
    let pool = &garage.app.state.pool;
    let mut permitted_tables = Vec::new();
    for table in list_garage_tables(pool).await {
        let query = format!(
            "SELECT to_jsonb({table}), (
                 SELECT array_agg(quote_ident(column_name) ORDER BY ordinal_position)
                 FROM information_schema.columns
                 WHERE table_name = '{table}' AND is_generated = 'NEVER' AND is_identity = 'NO'
             ) FROM {table} LIMIT 1"
        );
        let (row, columns): (Value, Vec<String>) =
            sqlx::query_as(AssertSqlSafe(query)).fetch_one(pool).await.expect(&table);
        let statement = match command {
            "select" => format!("SELECT FROM {table}"),
            "insert" => format!(
                "INSERT INTO {table} ({0}) SELECT {0} FROM jsonb_populate_record(NULL::{table}, $1)",
                columns.join(", ")
            ),
            "update" => format!("UPDATE {table} SET {0} = {0}", columns[0]),
            // Every member may delete their own membership, to leave.
            _ if table == "memberships" => {
                format!("DELETE FROM {table} WHERE user_id <> get_caller_id()")
            }
            _ => format!("DELETE FROM {table}"),
        };
        if is_permitted(pool, user, statement, &row).await {
            permitted_tables.push(table);
        }
    }
    permitted_tables
}

#[tokio::test]
async fn viewer_cannot_insert_update_or_delete_in_any_table() {
    let garage = start_filled_garage().await;
    let viewer = garage.add_member("Vic", "viewer").await;

    for command in ["insert", "update", "delete"] {
        assert_eq!(list_permitted_tables(&garage, &viewer, command).await, [""; 0], "{command}");
    }
}

#[tokio::test]
async fn viewer_reads_every_table_except_invites() {
    let garage = start_filled_garage().await;
    let viewer = garage.add_member("Vic", "viewer").await;
    let mut expected_tables = list_garage_tables(&garage.app.state.pool).await;
    expected_tables.retain(|table| table != "invites");

    assert_eq!(list_permitted_tables(&garage, &viewer, "select").await, expected_tables);
}

#[tokio::test]
async fn non_member_can_neither_read_nor_write_any_table() {
    let garage = start_filled_garage().await;
    let non_member = garage.app.sign_up("Noa").await;

    for command in ["select", "insert", "update", "delete"] {
        assert_eq!(
            list_permitted_tables(&garage, &non_member, command).await,
            [""; 0],
            "{command}"
        );
    }
}

#[tokio::test]
async fn editor_writes_records_but_not_templates_members_or_logs() {
    let garage = start_filled_garage().await;
    let editor = garage.add_member("Eli", "editor").await;
    let mut expected_tables = vec![
        "checklist_runs",
        "parts",
        "photos",
        "service_entries",
        "service_parts",
        "shopping_items",
        "stock_movements",
        "tasks",
        "vehicles",
    ];

    assert_eq!(list_permitted_tables(&garage, &editor, "insert").await, expected_tables);
    expected_tables.retain(|table| *table != "stock_movements");
    assert_eq!(list_permitted_tables(&garage, &editor, "update").await, expected_tables);
    assert_eq!(list_permitted_tables(&garage, &editor, "delete").await, expected_tables);
}

#[tokio::test]
async fn restricted_role_cannot_read_credentials() {
    let garage = TestGarage::start().await;

    for statement in
        ["SELECT password_hash FROM users", "SELECT FROM sessions", "SELECT FROM refresh_tokens"]
    {
        let pool = &garage.app.state.pool;
        assert!(
            !is_permitted(pool, &garage.admin, statement.to_owned(), &Value::Null).await,
            "{statement}"
        );
    }
}

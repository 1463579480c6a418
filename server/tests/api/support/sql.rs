use std::time::Duration;

use sqlx::AssertSqlSafe;

use super::TestApp;

const ROW_WAIT_TIMEOUT: Duration = Duration::from_secs(20);

impl TestApp {
    pub async fn execute_sql(&self, statement: &str) {
        sqlx::raw_sql(AssertSqlSafe(statement)).execute(&self.state.pool).await.unwrap();
    }

    /// Moves a timestamp column back by the SQL `interval`, as if that much time had passed.
    pub async fn backdate_column(&self, table: &str, column: &str, interval: &str) {
        self.execute_sql(&format!(
            "UPDATE {table} SET {column} = {column} - interval '{interval}'"
        ))
        .await;
    }

    /// `source` is a table name, optionally followed by a WHERE clause.
    pub async fn count_rows(&self, source: &str) -> i64 {
        let statement = AssertSqlSafe(format!("SELECT count(*) FROM {source}"));
        sqlx::query_scalar(statement).fetch_one(&self.state.pool).await.unwrap()
    }

    pub async fn wait_for_rows(&self, source: &str, row_count: usize) {
        let wait = async { while self.count_rows(source).await < row_count as i64 {} };
        tokio::time::timeout(ROW_WAIT_TIMEOUT, wait)
            .await
            .unwrap_or_else(|_| panic!("fewer than {row_count} rows in {source}"));
    }

    /// Searches every column of every table, ignoring case.
    pub async fn find_tables_containing(&self, text: &str) -> Vec<String> {
        sqlx::query_scalar(
            "WITH tables AS MATERIALIZED (SELECT tablename FROM pg_tables WHERE schemaname = 'public')
             SELECT tablename::text FROM tables
             WHERE strpos(lower(table_to_xml(tablename::text::regclass, false, true, '')::text), $1) > 0
             ORDER BY 1",
        )
        .bind(text.to_lowercase())
        .fetch_all(&self.state.pool)
        .await
        .unwrap()
    }
}

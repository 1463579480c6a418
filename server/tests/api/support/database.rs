use sqlx::postgres::PgConnectOptions;
use sqlx::{AssertSqlSafe, Connection, PgConnection, PgPool};
use uuid::Uuid;

/// An empty database on the PostgreSQL server of `DATABASE_URL`, dropped with this value.
pub struct TestDatabase {
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let name = format!("pitcart_test_{}", Uuid::new_v4().simple());
        execute_on_server(format!("CREATE DATABASE {name}")).await;
        Self { name }
    }

    pub fn connect_options(&self) -> PgConnectOptions {
        read_server_options().database(&self.name)
    }

    /// Closes this database's connections and refuses new ones, as a stopped PostgreSQL does.
    pub async fn refuse_connections(&self) {
        execute_on_server(format!("ALTER DATABASE {} ALLOW_CONNECTIONS false", self.name)).await;
        execute_on_server(format!(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
             WHERE datname = '{}' AND backend_type = 'client backend'",
            self.name
        ))
        .await;
    }

    pub async fn accept_connections(&self) {
        execute_on_server(format!("ALTER DATABASE {} ALLOW_CONNECTIONS true", self.name)).await;
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // `drop` cannot await, and a runtime cannot be started on the thread of the test's own.
        let thread = std::thread::spawn(|| {
            let runtime = tokio::runtime::Builder::new_current_thread().enable_all().build();
            runtime.unwrap().block_on(execute_on_server(statement));
        });
        if thread.join().is_err() {
            eprintln!("cannot drop the test database {}", self.name);
        }
    }
}

fn read_server_options() -> PgConnectOptions {
    let url = std::env::var("DATABASE_URL").unwrap_or_else(|_| "postgres://localhost".to_owned());
    url.parse::<PgConnectOptions>().expect("DATABASE_URL is invalid").database("postgres")
}

async fn execute_on_server(statement: String) {
    let mut connection = PgConnection::connect_with(&read_server_options())
        .await
        .expect("cannot connect to the PostgreSQL server at DATABASE_URL");
    sqlx::raw_sql(AssertSqlSafe(statement)).execute(&mut connection).await.unwrap();
    connection.close().await.unwrap();
}

/// `garages` and every table with a `garage_id`, read from the catalog so that none is missed.
pub async fn list_garage_tables(pool: &PgPool) -> Vec<String> {
    sqlx::query_scalar(
        "SELECT table_name::text FROM information_schema.columns
         WHERE table_schema = 'public' AND column_name = 'garage_id'
         UNION SELECT 'garages' ORDER BY 1",
    )
    .fetch_all(pool)
    .await
    .unwrap()
}

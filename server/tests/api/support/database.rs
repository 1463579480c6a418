use sqlx::postgres::PgConnectOptions;
use sqlx::{AssertSqlSafe, Connection, PgConnection};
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

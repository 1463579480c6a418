use futures_util::future::join_all;
use sqlx::PgTransaction;

use super::TestGarage;
use super::client::TestRequest;

const WAITING_SESSIONS: &str =
    "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";

impl TestGarage {
    /// Blocks every garage write until the returned transaction ends.
    pub async fn lock_garages(&self) -> PgTransaction<'static> {
        let mut transaction = self.app.state.pool.begin().await.unwrap();
        sqlx::query("SELECT FROM garages FOR UPDATE").execute(&mut *transaction).await.unwrap();
        transaction
    }

    pub async fn wait_for_blocked_requests(&self, request_count: usize) {
        self.app.wait_for_rows(WAITING_SESSIONS, request_count).await;
    }

    /// Holds the garage's lock until all `requests` wait for it, so that they are certain to
    /// overlap. Returns their statuses in ascending order.
    pub async fn race_requests<const COUNT: usize>(
        &self,
        requests: [TestRequest; COUNT],
    ) -> Vec<u16> {
        let lock = self.lock_garages().await;
        let release_lock = async {
            self.wait_for_blocked_requests(COUNT).await;
            lock.commit().await.unwrap();
        };
        let (responses, ()) =
            tokio::join!(join_all(requests.map(IntoFuture::into_future)), release_lock);
        let mut statuses: Vec<u16> = responses.iter().map(|response| response.status).collect();
        statuses.sort_unstable();
        statuses
    }
}

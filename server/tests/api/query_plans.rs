//! A connection caches plans while its tables are small. They must stay linear as the tables grow.

use sqlx::PgConnection;

use crate::support::TestGarage;

const PART_COUNT: i64 = 1000;
/// PostgreSQL caches a statement's plan after five executions.
const WARM_UP_COUNT: usize = 6;

async fn insert_counted_parts(connection: &mut PgConnection, part_count: i64) {
    sqlx::query(
        "WITH part AS (
             INSERT INTO parts (
                 id, garage_id, name, qty_on_hand, min_qty, counted_at, created_at, edited_at, edited_by
             )
             SELECT gen_random_uuid(), id, 'Bolt', 0, 0, now(), now(), now(), created_by
             FROM garages, generate_series(1, $1) RETURNING *
         )
         INSERT INTO stock_movements (id, garage_id, part_id, count, reason, actor_id, occurred_at)
         SELECT id, garage_id, id, 0, 'import', edited_by, counted_at FROM part",
    )
    .bind(part_count)
    .execute(connection)
    .await
    .unwrap();
}

/// The table rows and index entries read for each part of a large insert that follows small ones.
async fn count_reads_per_part(garage: &TestGarage) -> i64 {
    let mut transaction = garage.app.state.pool.begin().await.unwrap();
    for _ in 0..WARM_UP_COUNT {
        insert_counted_parts(&mut transaction, 1).await;
    }
    insert_counted_parts(&mut transaction, PART_COUNT).await;
    let query = "SELECT sum(pg_stat_get_xact_tuples_returned(oid))::bigint FROM pg_class
                 WHERE relnamespace = 'public'::regnamespace";
    let read_count: i64 = sqlx::query_scalar(query).fetch_one(&mut *transaction).await.unwrap();
    read_count / PART_COUNT
}

#[tokio::test]
async fn large_insert_is_linear_before_tables_have_statistics() {
    let garage = TestGarage::start().await;

    let read_count = count_reads_per_part(&garage).await;

    assert!((1..20).contains(&read_count), "{read_count} reads per part");
}

#[tokio::test]
async fn large_insert_is_linear_after_small_tables_were_analyzed() {
    let garage = TestGarage::start().await;
    garage.add_part("Oil filter", "3").await;
    garage.app.execute_sql("ANALYZE parts, stock_movements").await;

    let read_count = count_reads_per_part(&garage).await;

    assert!((1..20).contains(&read_count), "{read_count} reads per part");
}

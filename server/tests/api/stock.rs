use futures_util::future::join_all;
use serde_json::json;

use crate::support::{JsonExt, TestGarage, TestRequest, TestUser, build_entry};

/// A garage with a vehicle and the part "Oil filter".
struct Fixture {
    garage: TestGarage,
    vehicle_id: String,
    part_id: String,
}

impl Fixture {
    async fn start(qty_on_hand: &str) -> Self {
        let garage = TestGarage::start().await;
        let vehicle_id = garage.add_vehicle().await;
        let part_id = garage.add_part("Oil filter", qty_on_hand).await;
        Self { garage, vehicle_id, part_id }
    }

    fn use_part(&self, user: &TestUser, quantity: &str) -> TestRequest {
        let part = json!({ "partId": self.part_id, "name": "Oil filter", "quantity": quantity });
        user.post(
            format!("/vehicles/{}/service-entries", self.vehicle_id),
            build_entry(json!({ "parts": [part] })),
        )
    }

    fn part_path(&self) -> String {
        format!("/parts/{}", self.part_id)
    }

    fn movements_path(&self) -> String {
        format!("/parts/{}/stock-movements", self.part_id)
    }

    async fn get_stock(&self) -> serde_json::Value {
        self.garage.get_stock(&self.part_id).await
    }
}

#[tokio::test]
async fn three_uses_of_a_tenth_leave_exactly_zero() {
    let fixture = Fixture::start("0.3").await;

    for _ in 0..3 {
        fixture.use_part(&fixture.garage.admin, "0.1").await.expect_status(201);
    }

    assert_eq!(fixture.get_stock().await, "0");
}

#[tokio::test]
async fn stock_may_go_negative() {
    let fixture = Fixture::start("1").await;

    fixture.use_part(&fixture.garage.admin, "3").await.expect_status(201);

    assert_eq!(fixture.get_stock().await, "-2");
}

#[tokio::test]
async fn deleting_an_entry_returns_its_parts() {
    let fixture = Fixture::start("3").await;
    let entry = fixture.use_part(&fixture.garage.admin, "2").await.expect_status(201);

    fixture.garage.delete_record(format!("/service-entries/{}", entry.id())).await;

    assert_eq!(fixture.get_stock().await, "3");
}

#[tokio::test]
async fn deleting_a_vehicle_does_not_return_its_parts() {
    let fixture = Fixture::start("3").await;
    fixture.use_part(&fixture.garage.admin, "2").await.expect_status(201);

    fixture.garage.delete_record(format!("/vehicles/{}", fixture.vehicle_id)).await;

    assert_eq!(fixture.get_stock().await, "1");
}

#[tokio::test]
async fn uses_by_two_members_survive_an_offline_rename_by_a_third() {
    let fixture = Fixture::start("10").await;
    let second_member = fixture.garage.add_member("Eli", "editor").await;
    let third_member = fixture.garage.add_member("Kim", "editor").await;
    fixture.use_part(&fixture.garage.admin, "2").await.expect_status(201);
    fixture.use_part(&second_member, "3").await.expect_status(201);
    let rename = json!({ "name": "Wix filter", "previousValues": { "name": "Oil filter" } });

    let response = third_member.patch(fixture.part_path(), rename).with_edit_time("09:00").await;

    response.expect_status(200).assert_fields(json!({ "name": "Wix filter", "qtyOnHand": "5" }));
}

#[tokio::test]
async fn use_that_syncs_after_a_later_recount_is_not_taken_twice() {
    let fixture = Fixture::start("10").await;
    let editor = fixture.garage.add_member("Eli", "editor").await;
    let recount = fixture.garage.admin.post(fixture.movements_path(), json!({ "count": "8" }));
    recount.with_edit_time("11:00").await.expect_status(201);

    fixture.use_part(&editor, "2").with_edit_time("10:00").await.expect_status(201);

    assert_eq!(fixture.get_stock().await, "8");
}

#[tokio::test]
async fn concurrent_uses_add_up() {
    let fixture = Fixture::start("20").await;

    join_all((0..12).map(|_| fixture.use_part(&fixture.garage.admin, "1").into_future())).await;

    assert_eq!(fixture.get_stock().await, "8");
}

#[tokio::test]
async fn entry_that_uses_a_part_deleted_meanwhile_keeps_the_name_without_a_link() {
    let fixture = Fixture::start("3").await;
    fixture.garage.delete_record(fixture.part_path()).await;

    let entry = fixture.use_part(&fixture.garage.admin, "1").await.expect_status(201);

    entry["parts"][0].assert_fields(json!({ "name": "Oil filter", "partId": null }));
}

#[tokio::test]
async fn patch_never_sets_stock() {
    let fixture = Fixture::start("3").await;

    let part = fixture
        .garage
        .update_record(fixture.part_path(), json!({ "qtyOnHand": "9", "minQty": "4" }))
        .await;

    part.assert_fields(json!({ "qtyOnHand": "3", "minQty": "4" }));
}

#[tokio::test]
async fn history_lists_movements_in_the_order_that_they_occurred() {
    let fixture = Fixture::start("3").await;
    let admin = &fixture.garage.admin;
    let entry = fixture.use_part(admin, "1").with_edit_time("10:00").await.expect_status(201);
    admin
        .post(fixture.movements_path(), json!({ "delta": "2" }))
        .with_edit_time("09:00")
        .await
        .expect_status(201);

    let movements = fixture.garage.get_json(fixture.movements_path()).await;

    assert_eq!(movements.pluck_field("reason"), json!(["recount", "adjustment", "service"]));
    movements[2].assert_fields(json!({
        "delta": "-1", "count": null, "sourceId": entry.id(), "actorId": admin.id,
        "occurredAt": "2025-09-08T10:00:00.000Z",
    }));
}

#[tokio::test]
async fn movement_needs_either_a_nonzero_delta_or_a_count() {
    let fixture = Fixture::start("3").await;

    for body in [json!({}), json!({ "delta": "1", "count": "1" }), json!({ "delta": "0" })] {
        fixture
            .garage
            .admin
            .post(fixture.movements_path(), body)
            .await
            .expect_invalid_fields(&["delta"]);
    }
}

#[tokio::test]
async fn adjustment_appears_in_the_feed_with_the_stock_before_and_after() {
    let fixture = Fixture::start("3").await;

    fixture.garage.create_record(fixture.movements_path(), json!({ "delta": "-1" })).await;

    fixture.garage.get_latest_event().await.assert_fields(json!({
        "summary": "took 1 × Oil filter from stock",
        "changes": [{ "field": "qtyOnHand", "oldValue": "3", "newValue": "2" }],
    }));
}

#[tokio::test]
async fn deleting_a_part_keeps_its_name_in_history_and_shopping_and_removes_it_from_tasks() {
    let garage = TestGarage::start().await;
    let ids = garage.add_all_records().await;
    let kept_part = json!({ "partId": garage.add_part("Oil", "5").await, "quantity": "4" });
    let task_path = format!("/tasks/{}", ids.task);
    garage
        .update_record(
            &task_path,
            json!({ "parts": [{ "partId": ids.part, "quantity": "1" }, kept_part] }),
        )
        .await;

    garage.delete_record(format!("/parts/{}", ids.part)).await;

    for path in
        [format!("/service-parts/{}", ids.service_part), format!("/shopping-items/{}", ids.item)]
    {
        garage.get_json(path).await.assert_fields(json!({ "name": "Oil filter", "partId": null }));
    }
    assert_eq!(garage.get_json(task_path).await["parts"], json!([kept_part]));
}

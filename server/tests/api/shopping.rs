use serde_json::{Value, json};

use crate::support::{JsonExt, TestGarage, create_id};

async fn add_part_with_minimum(garage: &TestGarage, qty_on_hand: &str, min_qty: &str) -> String {
    let body = json!({ "name": "Front pads", "qtyOnHand": qty_on_hand, "minQty": min_qty });
    garage.create_record(garage.path("/parts"), body).await.id().to_owned()
}

async fn add_needed(garage: &TestGarage, body: Value) -> Value {
    garage.admin.post(garage.path("/shopping-items/add-needed"), body).await.expect_status(200)
}

#[tokio::test]
async fn add_needed_lists_each_shortage_exactly() {
    let garage = TestGarage::start().await;
    let part_id = add_part_with_minimum(&garage, "3.7", "5").await;
    add_part_with_minimum(&garage, "4", "4").await;

    let items = add_needed(&garage, json!({})).await;

    assert_eq!(items.items().len(), 1);
    items[0].assert_fields(
        json!({ "partId": part_id, "name": "Front pads", "qty": "1.3", "status": "needed" }),
    );
}

#[tokio::test]
async fn add_needed_skips_a_part_until_its_item_is_bought() {
    let garage = TestGarage::start().await;
    add_part_with_minimum(&garage, "1", "4").await;
    let path = format!("/shopping-items/{}", add_needed(&garage, json!({})).await[0].id());

    for (status, expected_quantities) in [
        ("needed", json!([])),
        ("ordered", json!([])),
        ("picked_up", json!([])),
        ("bought", json!(["3"])),
    ] {
        garage.update_record(&path, json!({ "status": status })).await;
        assert_eq!(add_needed(&garage, json!({})).await.pluck_field("qty"), expected_quantities);
    }
}

#[tokio::test]
async fn concurrent_add_needed_requests_make_one_item() {
    let garage = TestGarage::start().await;
    add_part_with_minimum(&garage, "1", "4").await;

    tokio::join!(add_needed(&garage, json!({})), add_needed(&garage, json!({})));

    assert_eq!(
        garage.get_json(garage.path("/shopping-items")).await.pluck_field("qty"),
        json!(["3"])
    );
}

#[tokio::test]
async fn add_needed_uses_the_requested_parts_and_ids() {
    let garage = TestGarage::start().await;
    let part_id = add_part_with_minimum(&garage, "1", "4").await;
    add_part_with_minimum(&garage, "0", "2").await;
    let item_id = create_id();
    let items =
        json!([{ "id": item_id, "partId": part_id }, { "id": create_id(), "partId": create_id() }]);

    let created_items = add_needed(&garage, json!({ "items": items })).await;

    assert_eq!(created_items.pluck_field("id"), json!([item_id]));
}

#[tokio::test]
async fn offline_add_needed_does_not_repeat_an_item_that_a_teammate_has_since_bought() {
    let garage = TestGarage::start().await;
    let item_id = create_id();
    let part_id = add_part_with_minimum(&garage, "1", "4").await;
    let body = json!({ "items": [{ "id": item_id, "partId": part_id }] });
    add_needed(&garage, body.clone()).await;
    garage.update_record(format!("/shopping-items/{item_id}"), json!({ "status": "bought" })).await;

    assert_eq!(add_needed(&garage, body).await, json!([]));
}

#[tokio::test]
async fn shortage_is_capped_at_the_largest_quantity() {
    let garage = TestGarage::start().await;
    add_part_with_minimum(&garage, "-9000000", "9000000").await;

    assert_eq!(add_needed(&garage, json!({})).await[0]["qty"], "9999999.9999");
}

#[tokio::test]
async fn status_change_appears_in_the_feed() {
    let garage = TestGarage::start().await;
    let item =
        garage.create_record(garage.path("/shopping-items"), json!({ "name": "Front pads" })).await;

    garage
        .update_record(format!("/shopping-items/{}", item.id()), json!({ "status": "ordered" }))
        .await;

    garage.get_latest_event().await.assert_fields(
        json!({ "action": "status_changed", "summary": "marked Front pads ordered" }),
    );
}

#[tokio::test]
async fn item_restocks_once_when_two_members_accept_the_offer() {
    let garage = TestGarage::start().await;
    let editor = garage.add_member("Eli", "editor").await;
    let part_id = add_part_with_minimum(&garage, "1", "4").await;
    let items = add_needed(&garage, json!({})).await;
    let path = format!("/shopping-items/{}/restock", items[0].id());

    garage.admin.post(&path, json!({})).with_edit_time("10:00").await.expect_status(200);
    let item = editor.post(&path, json!({})).await.expect_status(200);

    assert_eq!(item["restockedAt"], "2025-09-08T10:00:00.000Z");
    assert_eq!(garage.get_stock(&part_id).await, "4");
    let movements = garage.get_json(format!("/parts/{part_id}/stock-movements")).await;
    movements[1]
        .assert_fields(json!({ "reason": "purchase", "delta": "3", "sourceId": item.id() }));
}

#[tokio::test]
async fn restocking_an_unlinked_item_changes_nothing() {
    let garage = TestGarage::start().await;
    let item = garage.create_record(garage.path("/shopping-items"), json!({ "name": "Ice" })).await;

    let response =
        garage.admin.post(format!("/shopping-items/{}/restock", item.id()), json!({})).await;

    assert_eq!(response.expect_status(200), item);
}

use serde_json::json;

use crate::support::{JsonExt, TestGarage, build_entry};

// In `add_all_records`, the entry has used 1 of 3 oil filters.

#[tokio::test]
async fn linked_part_takes_the_inventory_name_and_the_entrys_date_and_mileage() {
    let garage = TestGarage::start().await;

    let ids = garage.add_all_records().await;

    garage.get_json(format!("/service-parts/{}", ids.service_part)).await.assert_fields(json!({
        "name": "Oil filter", "date": "2025-09-08", "mileage": 150_000, "hasOwnDate": false,
        "hasOwnMileage": false, "isFromStock": true, "isRemoved": false,
    }));
    assert_eq!(garage.get_stock(&ids.part).await, "2");
}

#[tokio::test]
async fn editing_a_service_part_saves_every_value_and_applies_the_difference() {
    let garage = TestGarage::start().await;
    let ids = garage.add_all_records().await;
    let path = format!("/service-parts/{}", ids.service_part);
    let changes = json!({
        "quantity": "2", "cost": "15.65", "date": "2025-09-10", "mileage": 160_000,
        "notes": "Spare used too", "position": "Front left", "isRemoved": true,
    });

    garage.update_record(&path, changes.clone()).await;

    garage.get_json(&path).await.assert_fields(changes);
    assert_eq!(garage.get_stock(&ids.part).await, "1");
    assert_eq!(garage.get_mileage(&ids.vehicle).await, 150_000);
}

#[tokio::test]
async fn relinking_returns_stock_to_the_old_part_and_takes_it_from_the_new() {
    let garage = TestGarage::start().await;
    let ids = garage.add_all_records().await;
    let new_part_id = garage.add_part("Race filter", "5").await;

    garage
        .update_record(
            format!("/service-parts/{}", ids.service_part),
            json!({ "partId": new_part_id }),
        )
        .await;

    assert_eq!(garage.get_stock(&ids.part).await, "3");
    assert_eq!(garage.get_stock(&new_part_id).await, "4");
}

#[tokio::test]
async fn part_that_is_not_from_stock_moves_no_stock() {
    let garage = TestGarage::start().await;
    let ids = garage.add_all_records().await;
    let path = format!("/service-parts/{}", ids.service_part);

    garage.update_record(&path, json!({ "isFromStock": false })).await;
    assert_eq!(garage.get_stock(&ids.part).await, "3");

    garage.update_record(&path, json!({ "quantity": "7" })).await;
    garage.delete_record(&path).await;
    assert_eq!(garage.get_stock(&ids.part).await, "3");
}

#[tokio::test]
async fn part_added_later_takes_stock_and_deleting_it_returns_the_stock() {
    let garage = TestGarage::start().await;
    let ids = garage.add_all_records().await;
    let body = json!({ "partId": ids.part, "quantity": "1.5" });

    let part = garage.create_record(format!("/service-entries/{}/parts", ids.entry), body).await;
    assert_eq!(garage.get_stock(&ids.part).await, "0.5");

    garage.delete_record(format!("/service-parts/{}", part.id())).await;
    assert_eq!(garage.get_stock(&ids.part).await, "2");
}

#[tokio::test]
async fn two_rows_of_one_part_make_one_movement() {
    let garage = TestGarage::start().await;
    let part_id = garage.add_part("Rotor", "4").await;
    let parts = json!([{ "partId": part_id, "position": "Left" }, { "partId": part_id, "position": "Right" }]);

    garage.log_service(&garage.add_vehicle().await, json!({ "parts": parts })).await;

    let movements = garage.get_json(format!("/parts/{part_id}/stock-movements")).await;
    assert_eq!(movements.pluck_field("delta"), json!([null, "-2"]));
    assert_eq!(garage.get_stock(&part_id).await, "2");
}

#[tokio::test]
async fn parts_follow_the_entry_except_where_they_have_their_own_values() {
    let garage = TestGarage::start().await;
    let parts = json!([
        { "name": "Follows", "date": "2025-09-08", "mileage": 150_000 },
        { "name": "Own date", "date": "2025-01-01" },
        { "name": "Own mileage", "mileage": 140_000 },
    ]);
    let entry = garage.log_service(&garage.add_vehicle().await, json!({ "parts": parts })).await;
    let changes = json!({ "date": "2025-10-01", "mileage": 151_000 });

    let entry = garage.update_record(format!("/service-entries/{}", entry.id()), changes).await;

    assert_eq!(
        entry["parts"].pluck_field("date"),
        json!(["2025-10-01", "2025-01-01", "2025-10-01"])
    );
    assert_eq!(entry["parts"].pluck_field("mileage"), json!([151_000, 151_000, 140_000]));
}

#[tokio::test]
async fn null_makes_a_parts_value_follow_the_entry_again() {
    let garage = TestGarage::start().await;
    let path = format!("/service-parts/{}", garage.add_all_records().await.service_part);
    garage.update_record(&path, json!({ "date": "2025-01-01", "mileage": 140_000 })).await;

    let part = garage.update_record(&path, json!({ "date": null })).await;

    part.assert_fields(json!({ "date": "2025-09-08", "hasOwnDate": false, "mileage": 140_000, "hasOwnMileage": true }));
}

#[tokio::test]
async fn invalid_part_is_named_by_index_and_nothing_is_saved() {
    let garage = TestGarage::start().await;
    let path = format!("/vehicles/{}/service-entries", garage.add_vehicle().await);
    let part_id = garage.add_part("Oil filter", "3").await;

    for (invalid_part, expected_field) in [
        (json!({ "name": "Oil", "quantity": "0" }), "parts.1.quantity"),
        (json!({ "name": "Oil", "isFromStock": "yes" }), "parts.1.isFromStock"),
        (json!({ "quantity": "1" }), "parts.1.name"),
    ] {
        let body = build_entry(json!({ "parts": [{ "partId": part_id }, invalid_part] }));
        garage.admin.post(&path, body).await.expect_invalid_fields(&[expected_field]);
    }

    assert_eq!(garage.get_json(&path).await, json!([]));
    assert_eq!(garage.get_stock(&part_id).await, "3");
}

#[tokio::test]
async fn entry_takes_200_parts_and_no_more() {
    let garage = TestGarage::start().await;
    let path = format!("/vehicles/{}/service-entries", garage.add_vehicle().await);
    let build_body =
        |part_count| build_entry(json!({ "parts": vec![json!({ "name": "Bolt" }); part_count] }));

    garage.admin.post(&path, build_body(200)).await.expect_status(201);
    garage.admin.post(&path, build_body(201)).await.expect_invalid_fields(&["parts"]);
}

#[tokio::test]
async fn list_is_newest_first_and_includes_parts_only_on_request() {
    let garage = TestGarage::start().await;
    let ids = garage.add_all_records().await;
    garage.log_service(&ids.vehicle, json!({ "date": "2024-05-01" })).await;
    let path = format!("/vehicles/{}/service-entries", ids.vehicle);

    let entries = garage.get_json(&path).await;
    let entries_with_parts = garage.get_json(format!("{path}?include=parts")).await;

    assert_eq!(entries.pluck_field("date"), json!(["2025-09-08", "2024-05-01"]));
    assert_eq!(entries[0].get("parts"), None);
    assert_eq!(entries_with_parts[0]["parts"].pluck_field("name"), json!(["Oil filter"]));
    assert_eq!(entries_with_parts[1]["parts"], json!([]));
}

use serde_json::{Value, json};

use crate::support::{JsonExt, TestGarage, TestRequest, build_entry, create_id};

fn import_parts(garage: &TestGarage, on_duplicate: &str, rows: Value) -> TestRequest {
    let body = json!({ "garageId": garage.id, "onDuplicate": on_duplicate, "rows": rows });
    garage.admin.post("/parts/import", body)
}

async fn add_numbered_part(garage: &TestGarage, id: &str) -> String {
    let body = json!({
        "id": id, "name": "Filter", "partNumber": "ÖF-12", "brand": "Wix", "qtyOnHand": "3",
        "minQty": "2", "unitCost": "9.5",
    });
    garage.create_record(garage.path("/parts"), body).await;
    format!("/parts/{id}")
}

#[tokio::test]
async fn rows_with_a_bad_number_are_skipped_and_reported_by_row_number() {
    let garage = TestGarage::start().await;
    let build_row = |row_number| {
        let qty_on_hand = if [4, 9].contains(&row_number) { "many" } else { "2" };
        json!({ "rowNumber": row_number, "name": "Bolt", "qtyOnHand": qty_on_hand })
    };

    let response = import_parts(&garage, "skip", (2..=11).map(build_row).collect()).await;

    let fields = json!({ "qtyOnHand": "must be a decimal number such as 12.5" });
    assert_eq!(
        response.expect_status(200),
        json!({
            "createdCount": 8,
            "updatedCount": 0,
            "skipped": [
                { "rowNumber": 4, "code": "invalid", "fields": fields },
                { "rowNumber": 9, "code": "invalid", "fields": fields },
            ],
        })
    );
}

#[tokio::test]
async fn imported_part_has_its_cells_and_an_import_count() {
    let garage = TestGarage::start().await;
    let row = json!({
        "id": create_id(), "name": "Ölfilter", "partNumber": "00017523", "brand": "Mann",
        "category": "Engine", "qtyOnHand": "2", "minQty": "1", "unitCost": "12.5", "location": "A1",
    });

    import_parts(&garage, "skip", json!([row])).await.expect_status(200);

    let movements = garage.get_json(format!("/parts/{}/stock-movements", row.id())).await;
    movements[0].assert_fields(json!({ "reason": "import", "count": "2" }));
    garage.get_json(format!("/parts/{}", row.id())).await.assert_fields(row);
}

#[tokio::test]
async fn update_matches_numbers_in_any_case_and_changes_only_filled_cells() {
    let garage = TestGarage::start().await;
    let path = add_numbered_part(&garage, &create_id()).await;
    let rows = json!([{ "name": "Oil filter", "partNumber": " öf-12 ", "brand": " ", "minQty": null, "location": "A1" }]);

    let report = import_parts(&garage, "update", rows).await.expect_status(200);

    assert_eq!(report, json!({ "createdCount": 0, "updatedCount": 1, "skipped": [] }));
    garage.get_json(path).await.assert_fields(json!({
        "name": "Oil filter", "location": "A1", "brand": "Wix", "qtyOnHand": "3", "minQty": "2",
        "unitCost": "9.5",
    }));
}

#[tokio::test]
async fn an_import_made_offline_leaves_a_later_edit_and_says_so() {
    let garage = TestGarage::start().await;
    let path = add_numbered_part(&garage, &create_id()).await;
    let rows = json!([{ "name": "Old name", "partNumber": "ÖF-12", "brand": "Old brand" }]);

    let request = import_parts(&garage, "update", rows).with_edit_time("07:00");
    request.await.expect_status(200);

    garage.get_json(path).await.assert_fields(json!({ "name": "Filter", "brand": "Wix" }));
    let summary = &garage.get_latest_event().await["summary"];
    assert_eq!(summary, "imported 1 part, of which 1 kept a later edit");
}

#[tokio::test]
async fn update_recounts_the_lowest_id_among_parts_with_one_number() {
    let garage = TestGarage::start().await;
    let higher_path = add_numbered_part(&garage, "ffffffff-0000-4000-8000-000000000000").await;
    let lower_path = add_numbered_part(&garage, "00000000-0000-4000-8000-000000000000").await;
    let rows = json!([{ "name": "Filter", "partNumber": "ÖF-12", "qtyOnHand": "7" }]);

    import_parts(&garage, "update", rows).await.expect_status(200);

    assert_eq!(garage.get_json(lower_path).await["qtyOnHand"], "7");
    assert_eq!(garage.get_json(higher_path).await["qtyOnHand"], "3");
}

#[tokio::test]
async fn skipped_rows_say_why_and_default_to_their_position() {
    let garage = TestGarage::start().await;
    let (existing_id, repeated_id) = (create_id(), create_id());
    let path = add_numbered_part(&garage, &existing_id).await;
    let rows = json!([
        { "name": "Existing number", "partNumber": "ÖF-12" },
        { "name": "", "partNumber": "A-1" },
        { "name": "First valid A-1", "partNumber": "A-1", "id": repeated_id },
        { "name": "Second A-1", "partNumber": "a-1" },
        { "name": "Existing id", "id": existing_id, "qtyOnHand": "99" },
        { "name": "Repeated id", "id": repeated_id },
        "not an object",
    ]);

    let report = import_parts(&garage, "skip", rows).await.expect_status(200);

    assert_eq!(report["createdCount"], 1);
    assert_eq!(report["skipped"].pluck_field("rowNumber"), json!([1, 2, 4, 5, 6, 7]));
    assert_eq!(
        report["skipped"].pluck_field("code"),
        json!(["exists", "invalid", "repeated", "exists", "exists", "invalid"])
    );
    garage.get_json(path).await.assert_fields(json!({ "name": "Filter", "qtyOnHand": "3" }));
}

#[tokio::test]
async fn import_of_2000_long_rows_is_one_revision_and_one_event() {
    let garage = TestGarage::start().await;
    let text = "x".repeat(200);
    let row = json!({ "name": text, "brand": text, "category": text, "location": text });

    let report = import_parts(&garage, "skip", json!(vec![row; 2000])).await.expect_status(200);

    assert_eq!(report["createdCount"], 2000);
    garage.get_latest_event().await.assert_fields(
        json!({ "revision": 2, "summary": "imported 2000 parts", "entityId": garage.id }),
    );
}

#[tokio::test]
async fn import_of_2001_rows_is_refused_whole() {
    let garage = TestGarage::start().await;

    let response =
        import_parts(&garage, "skip", json!(vec![json!({ "name": "Bolt" }); 2001])).await;

    response.expect_invalid_fields(&["rows"]);
    assert_eq!(garage.get_json(garage.path("/parts")).await, json!([]));
}

#[tokio::test]
async fn import_body_over_four_megabytes_is_refused() {
    let garage = TestGarage::start().await;
    let rows = json!([{ "name": "x".repeat(4 * 1024 * 1024) }]);

    import_parts(&garage, "skip", rows).await.expect_error(413, "payload_too_large");
}

#[tokio::test]
async fn history_import_stores_valid_rows_and_raises_the_mileage() {
    let garage = TestGarage::start().await;
    let vehicle_id = garage.add_vehicle().await;
    let path = format!("/vehicles/{vehicle_id}/service-entries");
    let full_row =
        build_entry(json!({ "mileage": 152_000, "notes": "5W-30", "laborCost": "40.5" }));
    let rows = json!([
        full_row,
        build_entry(json!({ "date": "2025-02-30" })),
        { "date": "2020-01-05", "mileage": 90_000, "title": "Inspection" },
    ]);

    let report = garage
        .admin
        .post(format!("{path}/import"), json!({ "rows": rows }))
        .await
        .expect_status(200);

    assert_eq!(report["createdCount"], 2);
    report["skipped"][0].assert_fields(json!({ "rowNumber": 2, "code": "invalid" }));
    let entries = garage.get_json(&path).await;
    entries[0].assert_fields(full_row);
    assert_eq!(entries[1]["type"], "other");
    assert_eq!(garage.get_mileage(&vehicle_id).await, 152_000);
    assert_eq!(garage.get_latest_event().await["summary"], "imported 2 service entries");
}

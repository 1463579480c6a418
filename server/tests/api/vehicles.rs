use chrono::{Datelike, Utc};
use serde_json::{Value, json};

use crate::support::{JsonExt, TestGarage};

#[tokio::test]
async fn new_vehicle_has_every_field_with_defaults() {
    let garage = TestGarage::start().await;

    let id = garage.add_vehicle().await;

    let vehicle = garage.get_json(format!("/vehicles/{id}")).await;
    let edited_at = "2025-09-08T08:00:00.000Z";
    assert_eq!(
        vehicle,
        json!({
            "id": id, "garageId": garage.id, "year": 1999, "make": "Mazda", "model": "Miata",
            "trim": null, "nickname": null, "vin": null, "chassisNumber": null, "class": null,
            "raceNumber": null, "bodyStyle": "coupe", "paintColor": "#3D8BE0", "coverPhotoId": null,
            "mileage": 150_000, "manualMileage": 150_000, "mileageSetAt": edited_at,
            "mileageUnit": "mi", "specs": {}, "specOrder": [], "notes": null, "archived": false,
            "createdAt": edited_at, "updatedAt": vehicle["updatedAt"], "editedAt": edited_at,
            "editedBy": garage.admin.id, "revision": 2,
        })
    );
}

#[tokio::test]
async fn old_car_is_saved_with_a_chassis_number_and_no_vin() {
    let garage = TestGarage::start().await;
    let body =
        json!({ "year": 1972, "make": "Datsun", "model": "240Z", "chassisNumber": "HLS30-56789" });

    let vehicle = garage.create_record(garage.path("/vehicles"), body).await;

    vehicle.assert_fields(json!({ "chassisNumber": "HLS30-56789", "vin": null }));
}

#[tokio::test]
async fn year_may_be_next_year_but_no_later() {
    let garage = TestGarage::start().await;
    let path = format!("/vehicles/{}", garage.add_vehicle().await);
    let year = Utc::now().year();

    garage.admin.patch(&path, json!({ "year": year + 1 })).await.expect_status(200);
    garage.admin.patch(&path, json!({ "year": year + 2 })).await.expect_invalid_fields(&["year"]);
}

#[tokio::test]
async fn null_clears_an_optional_field_but_not_a_required_one() {
    let garage = TestGarage::start().await;
    let path = format!("/vehicles/{}", garage.add_vehicle().await);
    garage.update_record(&path, json!({ "nickname": "Blue", "class": "STS" })).await;

    let vehicle = garage.update_record(&path, json!({ "nickname": null })).await;

    vehicle.assert_fields(json!({ "nickname": null, "class": "STS" }));
    garage.admin.patch(&path, json!({ "make": null })).await.expect_invalid_fields(&["make"]);
}

#[tokio::test]
async fn specs_keep_the_order_of_the_sent_object_through_other_edits() {
    let garage = TestGarage::start().await;
    let path = format!("/vehicles/{}", garage.add_vehicle().await);
    garage.update_record(&path, json!({ "specs": { "Oil": "5W-30", "Tire size": "" } })).await;

    garage.update_record(&path, json!({ "specs": { "Tire size": " 205 ", "Oil": "5W-30" } })).await;
    let vehicle = garage.update_record(&path, json!({ "nickname": "Blue" })).await;

    assert_eq!(vehicle["specs"].to_string(), r#"{"Tire size":"205","Oil":"5W-30"}"#);
    assert_eq!(vehicle["specOrder"], json!(["Tire size", "Oil"]));
}

#[tokio::test]
async fn spec_order_reorders_specs_and_ignores_unknown_names() {
    let garage = TestGarage::start().await;
    let path = format!("/vehicles/{}", garage.add_vehicle().await);
    garage
        .update_record(&path, json!({ "specs": { "1": "3.14", "2": "1.89", "Oil": "5W-30" } }))
        .await;

    let vehicle = garage.update_record(&path, json!({ "specOrder": ["Oil", "Wing", "2"] })).await;

    assert_eq!(vehicle["specOrder"], json!(["Oil", "2", "1"]));
}

#[tokio::test]
async fn invalid_specs_are_refused() {
    let garage = TestGarage::start().await;
    let path = format!("/vehicles/{}", garage.add_vehicle().await);
    let excess_specs: Value = (0..201).map(|index| (format!("Spec {index}"), "x")).collect();

    for (specs, expected_message) in [
        (excess_specs, "must have at most 200 entries"),
        (json!({ " ": "x" }), "each name must not be blank"),
        (json!({ "Oil": "a\0b" }), "each value must not contain a NUL character"),
        (json!({ "Oil": "a", "Oil ": "b" }), "names must be unique after trimming"),
    ] {
        let body = garage.admin.patch(&path, json!({ "specs": specs })).await.expect_status(422);
        assert_eq!(body["error"]["fields"], json!({ "specs": expected_message }));
    }
}

#[tokio::test]
async fn cover_photo_must_belong_to_the_vehicle() {
    let garage = TestGarage::start().await;
    let (vehicle_id, other_id) = (garage.add_vehicle().await, garage.add_vehicle().await);
    let body = json!({ "coverPhotoId": garage.upload_photo(&vehicle_id).await.id() });

    let vehicle = garage.update_record(format!("/vehicles/{vehicle_id}"), body.clone()).await;
    let other_vehicle = garage.update_record(format!("/vehicles/{other_id}"), body.clone()).await;

    vehicle.assert_fields(body);
    other_vehicle.assert_fields(json!({ "coverPhotoId": null }));
}

#[tokio::test]
async fn mistyped_entry_mileage_does_not_stick() {
    let garage = TestGarage::start().await;
    let id = garage.add_vehicle().await;
    let entry = garage.log_service(&id, json!({ "mileage": 510_000 })).await;
    let entry_path = format!("/service-entries/{}", entry.id());
    assert_eq!(garage.get_mileage(&id).await, 510_000);

    garage.update_record(&entry_path, json!({ "mileage": 151_000 })).await;
    assert_eq!(garage.get_mileage(&id).await, 151_000);

    garage.delete_record(&entry_path).await;
    assert_eq!(garage.get_mileage(&id).await, 150_000);
}

/// Logs an entry at 150,000, sets the odometer to 100, and returns that entry's path.
async fn replace_odometer(garage: &TestGarage, vehicle_id: &str) -> String {
    let entry = garage.log_service(vehicle_id, json!({ "mileage": 150_000 })).await;
    let reading = json!({ "mileage": 100, "excludedServiceEntryIds": [entry.id()] });
    garage.update_record(format!("/vehicles/{vehicle_id}"), reading).await;
    format!("/service-entries/{}", entry.id())
}

#[tokio::test]
async fn entries_from_before_a_replaced_odometer_do_not_count() {
    let garage = TestGarage::start().await;
    let id = garage.add_vehicle().await;
    replace_odometer(&garage, &id).await;
    let entry = garage.log_service(&id, json!({ "mileage": 5100 })).await;

    garage
        .update_record(format!("/service-entries/{}", entry.id()), json!({ "mileage": 510 }))
        .await;

    assert_eq!(garage.get_mileage(&id).await, 510);
}

#[tokio::test]
async fn only_a_change_of_its_mileage_makes_an_excluded_entry_count_again() {
    let garage = TestGarage::start().await;
    let id = garage.add_vehicle().await;
    let entry_path = replace_odometer(&garage, &id).await;

    garage.update_record(&entry_path, json!({ "title": "Renamed" })).await;
    assert_eq!(garage.get_mileage(&id).await, 100);

    garage.update_record(&entry_path, json!({ "mileage": 150 })).await;
    assert_eq!(garage.get_mileage(&id).await, 150);
}

#[tokio::test]
async fn reading_older_than_the_stored_one_is_ignored_without_a_conflict() {
    let garage = TestGarage::start().await;
    let path = format!("/vehicles/{}", garage.add_vehicle().await);
    let send_reading = |mileage, time| {
        let body = json!({ "mileage": mileage, "previousValues": { "mileage": 150_000 } });
        garage.admin.patch(&path, body).with_edit_time(time)
    };
    send_reading(151_000, "11:00").await.expect_status(200);

    let vehicle = send_reading(152_000, "10:00").await.expect_status(200);

    vehicle.assert_fields(json!({
        "mileage": 151_000,
        "mileageSetAt": "2025-09-08T11:00:00.000Z",
        "editedAt": "2025-09-08T08:00:00.000Z",
    }));
}

#[tokio::test]
async fn feed_tells_readings_and_archiving_from_other_edits() {
    let garage = TestGarage::start().await;
    let path = format!("/vehicles/{}", garage.add_vehicle().await);

    for (body, expected_summary) in [
        (json!({ "nickname": "Blue" }), "edited Blue"),
        (json!({ "mileage": 151_000 }), "updated the mileage of Blue"),
        (json!({ "archived": true }), "archived Blue"),
        (json!({ "archived": false }), "restored Blue"),
    ] {
        garage.update_record(&path, body).await;
        assert_eq!(garage.get_latest_event().await["summary"], expected_summary);
    }
}

use reqwest::multipart::Form;
use serde_json::{Value, json};

use crate::support::{JsonExt, TestGarage, build_photo_form, create_id};

fn build_receipt_form(entry: &Value) -> Form {
    build_photo_form().text("serviceEntryId", entry.id().to_owned())
}

#[tokio::test]
async fn upload_returns_the_photo_with_its_fields() {
    let garage = TestGarage::start().await;
    let vehicle_id = garage.add_vehicle().await;
    let id = create_id();
    let form = build_photo_form()
        .text("id", id.clone())
        .text("caption", " Turn 5 ")
        .text("takenAt", "2025-09-08T10:00:00-04:00");

    let photo = garage.submit_photo(&vehicle_id, form).await.expect_status(201);

    photo.assert_fields(json!({
        "url": format!("/photos/{id}/file"), "thumbnailUrl": format!("/photos/{id}/thumbnail"),
        "caption": "Turn 5", "takenAt": "2025-09-08T14:00:00.000Z", "width": 8, "height": 6,
        "uploadedBy": garage.admin.id, "serviceEntryId": null,
    }));
    assert_eq!(garage.get_json(format!("/vehicles/{vehicle_id}/photos")).await, json!([photo]));
    assert_eq!(garage.get_latest_event().await["summary"], "added the photo “Turn 5”");
}

#[tokio::test]
async fn repeated_upload_stores_one_photo() {
    let garage = TestGarage::start().await;
    let vehicle_id = garage.add_vehicle().await;
    let key = create_id();

    for _ in 0..2 {
        let request = garage.submit_photo(&vehicle_id, build_photo_form());
        request.with_idempotency_key(&key).await.expect_status(201);
    }

    assert_eq!(garage.app.count_rows("photos").await, 1);
    assert_eq!(garage.app.list_media_files().len(), 2);
}

#[tokio::test]
async fn gallery_refuses_the_51st_photo_even_concurrently() {
    let garage = TestGarage::start().await;
    let vehicle_id = garage.add_vehicle().await;
    for _ in 0..49 {
        garage.upload_photo(&vehicle_id).await;
    }
    let build_request = || garage.submit_photo(&vehicle_id, build_photo_form());

    let statuses = garage.race_requests([build_request(), build_request()]).await;

    assert_eq!(statuses, [201, 422]);
    build_request().await.expect_error(422, "photo_limit");
    assert_eq!(garage.app.list_media_files().len(), 100);
}

#[tokio::test]
async fn service_entry_takes_10_photos_apart_from_the_gallery() {
    let garage = TestGarage::start().await;
    let vehicle_id = garage.add_vehicle().await;
    let entry = garage.log_service(&vehicle_id, json!({})).await;
    garage.upload_photo(&vehicle_id).await;
    for _ in 0..10 {
        garage.submit_photo(&vehicle_id, build_receipt_form(&entry)).await.expect_status(201);
    }

    let response = garage.submit_photo(&vehicle_id, build_receipt_form(&entry)).await;

    response.expect_error(422, "photo_limit");
}

#[tokio::test]
async fn receipt_for_an_entry_deleted_meanwhile_goes_to_the_gallery() {
    let garage = TestGarage::start().await;
    let vehicle_id = garage.add_vehicle().await;
    let entry = garage.log_service(&vehicle_id, json!({})).await;
    garage.delete_record(format!("/service-entries/{}", entry.id())).await;

    let response = garage.submit_photo(&vehicle_id, build_receipt_form(&entry)).await;

    assert_eq!(response.expect_status(201)["serviceEntryId"], Value::Null);
}

#[tokio::test]
async fn caption_can_be_set_and_cleared() {
    let garage = TestGarage::start().await;
    let photo = garage.upload_photo(&garage.add_vehicle().await).await;
    let path = format!("/photos/{}", photo.id());

    for caption in [json!("Turn 5"), Value::Null] {
        garage.update_record(&path, json!({ "caption": caption })).await;

        assert_eq!(garage.get_json(&path).await["caption"], caption);
    }
}

#[tokio::test]
async fn deleting_the_cover_photo_clears_the_cover() {
    let garage = TestGarage::start().await;
    let vehicle_id = garage.add_vehicle().await;
    let photo = garage.upload_photo(&vehicle_id).await;
    let vehicle_path = format!("/vehicles/{vehicle_id}");
    garage.update_record(&vehicle_path, json!({ "coverPhotoId": photo.id() })).await;

    garage.delete_record(format!("/photos/{}", photo.id())).await;

    assert_eq!(garage.get_json(&vehicle_path).await["coverPhotoId"], Value::Null);
}

#[tokio::test]
async fn deleting_a_photo_its_entry_or_its_vehicle_removes_only_its_files() {
    let garage = TestGarage::start().await;
    garage.upload_photo(&garage.add_vehicle().await).await;
    let other_files = garage.app.list_media_files();

    for (resource, id_field) in
        [("photos", "id"), ("service-entries", "serviceEntryId"), ("vehicles", "vehicleId")]
    {
        let vehicle_id = garage.add_vehicle().await;
        let form = build_receipt_form(&garage.log_service(&vehicle_id, json!({})).await);
        let photo = garage.submit_photo(&vehicle_id, form).await.expect_status(201);

        garage.delete_record(format!("/{resource}/{}", photo.text(id_field))).await;

        assert_eq!(garage.app.list_media_files(), other_files, "{resource}");
        garage.admin.get(photo.text("url")).await.expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn deleting_the_garage_removes_its_files() {
    let garage = TestGarage::start().await;
    garage.upload_photo(&garage.add_vehicle().await).await;

    garage.delete_record(garage.path("")).await;

    assert!(garage.app.list_media_files().is_empty());
}

#[tokio::test]
async fn storage_failure_is_retryable_and_leaves_nothing() {
    let garage = TestGarage::start().await;
    let vehicle_id = garage.add_vehicle().await;
    std::fs::remove_dir(garage.app.media_directory.path().join("thumbnails")).unwrap();

    garage.submit_photo(&vehicle_id, build_photo_form()).await.expect_error(500, "internal");

    assert_eq!(garage.app.count_rows("photos").await, 0);
    assert!(garage.app.list_media_files().is_empty());
}

#[tokio::test]
async fn file_that_cannot_be_removed_does_not_block_later_removals() {
    let garage = TestGarage::start().await;
    let vehicle_id = garage.add_vehicle().await;
    let photo = garage.upload_photo(&vehicle_id).await;
    garage.upload_photo(&vehicle_id).await;
    // Unlinking a directory fails for every user, root included.
    let path = garage.app.media_directory.path().join("photos").join(photo.text("storageKey"));
    std::fs::remove_file(&path).unwrap();
    std::fs::create_dir(&path).unwrap();
    garage.delete_record(format!("/photos/{}", photo.id())).await;

    garage.delete_record(garage.path("")).await;

    assert_eq!(garage.app.list_media_files(), [path]);
    assert_eq!(garage.app.count_rows("deleted_media").await, 1);
}

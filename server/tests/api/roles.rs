use reqwest::Method;
use serde_json::json;

use crate::support::{JsonExt, TestGarage, TestUser, build_entry};

/// Every documented route that names a garage or one of its records, with real ids in its path.
async fn list_garage_routes(garage: &TestGarage) -> Vec<(Method, String)> {
    let ids = garage.add_all_records().await;
    let ids_by_resource = json!({
        "garages": garage.id, "vehicles": ids.vehicle, "parts": ids.part,
        "service-entries": ids.entry, "service-parts": ids.service_part, "shopping-items": ids.item,
        "tasks": ids.task, "checklist-templates": ids.template, "checklist-runs": ids.run,
    });
    let document = serde_json::to_value(pitcart_server::http::build_openapi()).unwrap();
    let mut routes = Vec::new();
    for template in document["paths"].keys() {
        let Some(id) = ids_by_resource[template.split('/').nth(1).unwrap()].as_str() else {
            continue;
        };
        let path = template
            .replace("{id}", id)
            .replace("{index}", "0")
            .replace("{userId}", &garage.admin.id);
        for method in document["paths"][template].keys() {
            routes.push((method.to_uppercase().parse().unwrap(), path.clone()));
        }
    }
    // The upload takes a multipart body, and has its own tests.
    routes.retain(|(method, path)| {
        path != "/garages" && !(method == Method::POST && path.ends_with("/photos"))
    });
    routes
}

async fn get_status(garage: &TestGarage, user: &TestUser, method: &Method, path: &str) -> u16 {
    // Valid for the routes that read their body before they know the garage.
    let body = json!({
        "garageId": garage.id, "onDuplicate": "skip", "rows": [],
        "email": "new@example.com", "role": "viewer",
    });
    let request = user.build_request(method.clone(), path).json(&body);
    request.send().await.unwrap().status().as_u16()
}

#[tokio::test]
async fn viewer_can_read_every_route_and_write_none() {
    let garage = TestGarage::start().await;
    let viewer = garage.add_member("Vic", "viewer").await;

    for (method, path) in list_garage_routes(&garage).await {
        let expected_status =
            if method == Method::GET && !path.ends_with("/invites") { 200 } else { 403 };
        assert_eq!(
            get_status(&garage, &viewer, &method, &path).await,
            expected_status,
            "{method} {path}"
        );
    }
}

#[tokio::test]
async fn admin_of_another_garage_gets_404_from_every_route() {
    let garage = TestGarage::start().await;
    let non_member = garage.app.sign_up("Noa").await;
    non_member.post("/garages", json!({ "name": "Other" })).await.expect_status(201);

    for (method, path) in list_garage_routes(&garage).await {
        assert_eq!(get_status(&garage, &non_member, &method, &path).await, 404, "{method} {path}");
    }
}

#[tokio::test]
async fn links_into_another_garage_are_stored_as_null_even_for_a_member_of_both() {
    let mut garage = TestGarage::start().await;
    let other = garage.add_all_records().await;
    let other_editor = garage.add_member("Eli", "editor").await;
    garage.id = garage.create_record("/garages", json!({ "name": "Second" })).await.id().to_owned();
    let own = garage.add_all_records().await;
    let body = build_entry(json!({
        "name": "Name", "items": ["Step"], "vehicleId": other.vehicle, "partId": other.part,
        "assigneeId": other_editor.id, "coverPhotoId": other.photo, "templateId": other.template,
        "serviceEntryId": other.entry,
        "parts": [{ "partId": other.part, "name": "Name", "quantity": "1" }],
    }));
    let create = |path: String| garage.admin.post(path, body.clone());
    let update = |path: String| garage.admin.patch(path, body.clone());

    for request in [
        create(garage.path("/parts")),
        create(garage.path("/shopping-items")),
        create(garage.path("/tasks")),
        create(format!("/vehicles/{}/service-entries", own.vehicle)),
        create(format!("/vehicles/{}/checklist-runs", own.vehicle)),
        create(format!("/service-entries/{}/parts", own.entry)),
        create(format!("/tasks/{}/complete", own.task)),
        update(format!("/vehicles/{}", own.vehicle)),
        update(format!("/parts/{}", own.part)),
        update(format!("/service-parts/{}", own.service_part)),
        update(format!("/shopping-items/{}", own.item)),
        update(format!("/tasks/{}", own.task)),
    ] {
        let record = request.await.expect_success().to_string();
        for id in [
            &other.vehicle,
            &other.part,
            &other.photo,
            &other.template,
            &other.entry,
            &other_editor.id,
        ] {
            assert!(!record.contains(id), "{id} is linked in {record}");
        }
    }
    assert_eq!(garage.get_stock(&other.part).await, "2");
}

use serde_json::{Value, json};

use crate::support::{JsonExt, TestGarage, TestRequest, TestUser, create_id};

/// Adds a task on a vehicle at 150,000 miles that repeats every month and every 3,000 miles.
async fn add_repeating_task(garage: &TestGarage) -> Value {
    let body = json!({
        "title": "Change oil", "vehicleId": garage.add_vehicle().await, "priority": "high",
        "assigneeId": garage.admin.id, "repeatMonths": 1, "repeatMileage": 3000,
    });
    garage.create_record(garage.path("/tasks"), body).await
}

fn complete_task(user: &TestUser, task: &Value, body: Value) -> TestRequest {
    user.post(format!("/tasks/{}/complete", task.id()), body)
}

fn reopen_task(user: &TestUser, task: &Value) -> TestRequest {
    user.post(format!("/tasks/{}/reopen", task.id()), json!({}))
}

async fn get_only_open_task(garage: &TestGarage) -> Value {
    let tasks = garage.get_json(garage.path("/tasks")).await;
    let open_tasks: Vec<_> =
        tasks.items().iter().filter(|task| task["completedAt"].is_null()).collect();
    assert_eq!(open_tasks.len(), 1, "tasks: {tasks}");
    open_tasks[0].clone()
}

#[tokio::test]
async fn task_without_a_vehicle_drops_mileage_values_and_unknown_parts() {
    let garage = TestGarage::start().await;
    let body = json!({
        "title": "Load trailer", "dueMileage": 100, "repeatMileage": 100,
        "parts": [{ "partId": create_id(), "quantity": "1" }],
    });

    let task = garage.create_record(garage.path("/tasks"), body).await;

    task.assert_fields(json!({ "dueMileage": null, "repeatMileage": null, "parts": [] }));
}

#[tokio::test]
async fn completing_a_task_that_does_not_repeat_creates_no_successor() {
    let garage = TestGarage::start().await;
    let task =
        garage.create_record(garage.path("/tasks"), json!({ "title": "Load trailer" })).await;

    complete_task(&garage.admin, &task, json!({ "date": "2025-09-08" }))
        .with_edit_time("10:00")
        .await
        .expect_status(200);

    let tasks = garage.get_json(garage.path("/tasks")).await;
    assert_eq!(tasks.pluck_field("completedAt"), json!(["2025-09-08T10:00:00.000Z"]));
}

#[tokio::test]
async fn monthly_task_completed_on_january_31_is_next_due_on_the_last_day_of_february() {
    let garage = TestGarage::start().await;
    let task = add_repeating_task(&garage).await;

    complete_task(&garage.admin, &task, json!({ "date": "2025-01-31" })).await.expect_status(200);

    get_only_open_task(&garage).await.assert_fields(json!({
        "dueDate": "2025-02-28", "dueMileage": 153_000, "title": "Change oil", "priority": "high",
        "vehicleId": task["vehicleId"], "assigneeId": garage.admin.id, "repeatMonths": 1,
    }));
}

#[tokio::test]
async fn two_members_completing_one_repeating_task_create_one_successor() {
    let garage = TestGarage::start().await;
    let editor = garage.add_member("Eli", "editor").await;
    let task = add_repeating_task(&garage).await;

    complete_task(&garage.admin, &task, json!({ "date": "2025-09-08" })).await.expect_status(200);
    let response = complete_task(&editor, &task, json!({ "date": "2025-09-09" })).await;

    assert_eq!(response.expect_status(200)["completedBy"], garage.admin.id);
    assert_eq!(get_only_open_task(&garage).await["dueDate"], "2025-10-08");
}

#[tokio::test]
async fn only_the_first_linked_service_entry_reschedules_the_successor() {
    let garage = TestGarage::start().await;
    let task = add_repeating_task(&garage).await;
    complete_task(&garage.admin, &task, json!({ "date": "2025-09-08" })).await.expect_status(200);

    for (date, mileage) in [("2025-09-01", 151_000), ("2025-12-01", 160_000)] {
        let entry = garage.log_service(task.text("vehicleId"), json!({})).await;
        let body = json!({ "date": date, "mileage": mileage, "serviceEntryId": entry.id() });
        complete_task(&garage.admin, &task, body).await.expect_status(200);
    }

    get_only_open_task(&garage)
        .await
        .assert_fields(json!({ "dueDate": "2025-10-01", "dueMileage": 154_000 }));
}

#[tokio::test]
async fn reopening_deletes_the_open_successor() {
    let garage = TestGarage::start().await;
    let task = add_repeating_task(&garage).await;
    complete_task(&garage.admin, &task, json!({ "date": "2025-09-08" })).await.expect_status(200);

    reopen_task(&garage.admin, &task).await.expect_status(200);

    get_only_open_task(&garage)
        .await
        .assert_fields(json!({ "id": task.id(), "completedBy": null }));
}

#[tokio::test]
async fn reopening_is_refused_once_the_successor_is_completed() {
    let garage = TestGarage::start().await;
    let task = add_repeating_task(&garage).await;
    complete_task(&garage.admin, &task, json!({ "date": "2025-09-08" })).await.expect_status(200);
    let successor = get_only_open_task(&garage).await;
    complete_task(&garage.admin, &successor, json!({ "date": "2025-10-08" }))
        .await
        .expect_status(200);

    reopen_task(&garage.admin, &task).await.expect_error(409, "successor_completed");

    assert_eq!(garage.get_json(garage.path("/tasks")).await.items().len(), 3);
}

#[tokio::test]
async fn viewer_cannot_be_assigned() {
    let garage = TestGarage::start().await;
    let viewer = garage.add_member("Vic", "viewer").await;
    let body = json!({ "title": "Buy ice", "name": "Ice", "assigneeId": viewer.id });

    for collection in ["/tasks", "/shopping-items"] {
        let record = garage.create_record(garage.path(collection), body.clone()).await;
        record.assert_fields(json!({ "assigneeId": null }));
    }
}

#[tokio::test]
async fn demoted_and_removed_members_are_unassigned() {
    let garage = TestGarage::start().await;
    let demoted_member = garage.add_member("Eli", "editor").await;
    let removed_member = garage.add_member("Kim", "editor").await;
    let paths = [garage.path("/tasks"), garage.path("/shopping-items")];
    for path in &paths {
        for member in [&demoted_member, &removed_member] {
            let body = json!({ "title": "Buy ice", "name": "Ice", "assigneeId": member.id });
            assert_eq!(garage.create_record(path, body).await["assigneeId"], member.id);
        }
    }

    garage.update_record(garage.member_path(&demoted_member), json!({ "role": "viewer" })).await;
    garage.delete_record(garage.member_path(&removed_member)).await;

    for path in &paths {
        assert_eq!(garage.get_json(path).await.pluck_field("assigneeId"), json!([null, null]));
    }
}

#[tokio::test]
async fn missing_part_is_bought_stocked_and_used_and_the_next_task_follows() {
    let garage = TestGarage::start().await;
    let task = add_repeating_task(&garage).await;
    let part_id = garage.add_part("Oil filter", "0").await;
    let parts = json!([{ "partId": part_id, "quantity": "1" }]);
    garage.update_record(format!("/tasks/{}", task.id()), json!({ "parts": parts })).await;

    let item_body = json!({ "name": "Oil filter", "partId": part_id, "qty": "1" });
    let item = garage.create_record(garage.path("/shopping-items"), item_body).await;
    let item_path = format!("/shopping-items/{}", item.id());
    garage.update_record(&item_path, json!({ "status": "bought" })).await;
    garage.admin.post(format!("{item_path}/restock"), json!({})).await.expect_status(200);
    assert_eq!(garage.get_stock(&part_id).await, "1");
    let entry = garage
        .log_service(task.text("vehicleId"), json!({ "mileage": 152_000, "parts": parts }))
        .await;
    let completion = json!({ "date": "2025-09-08", "serviceEntryId": entry.id() });
    let completed_task = complete_task(&garage.admin, &task, completion).await.expect_status(200);

    assert_eq!(garage.get_stock(&part_id).await, "0");
    assert_eq!(completed_task["serviceEntryId"], entry.id());
    get_only_open_task(&garage)
        .await
        .assert_fields(json!({ "dueDate": "2025-10-08", "dueMileage": 155_000, "parts": parts }));
}

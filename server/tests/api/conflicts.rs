use serde_json::{Value, json};

use crate::support::{JsonExt, TestGarage, TestRequest, TestUser, create_id};

/// A part that Sam created as "Pads" and renamed to "Front pads" at 10:00.
struct Fixture {
    garage: TestGarage,
    editor: TestUser,
    path: String,
}

impl Fixture {
    async fn start() -> Self {
        let garage = TestGarage::start().await;
        let editor = garage.add_member("Eli", "editor").await;
        let part = garage
            .create_record(garage.path("/parts"), json!({ "name": "Pads", "unitCost": "9.5" }))
            .await;
        let path = format!("/parts/{}", part.id());
        garage
            .admin
            .patch(&path, build_rename("Front pads"))
            .with_edit_time("10:00")
            .await
            .expect_status(200);
        Self { garage, editor, path }
    }

    fn patch_as_editor(&self, time: &str, body: Value) -> TestRequest {
        self.editor.patch(&self.path, body).with_edit_time(time)
    }
}

fn build_rename(name: &str) -> Value {
    json!({ "name": name, "previousValues": { "name": "Pads" } })
}

#[tokio::test]
async fn later_edit_wins_and_the_feed_notes_the_overwrite() {
    let fixture = Fixture::start().await;

    let part = fixture.patch_as_editor("11:00", build_rename("Race pads")).await.expect_status(200);

    part.assert_fields(json!({
        "name": "Race pads", "editedAt": "2025-09-08T11:00:00.000Z", "editedBy": fixture.editor.id,
    }));
    fixture.garage.get_latest_event().await.assert_fields(json!({
        "actorId": fixture.editor.id, "otherEditorId": fixture.garage.admin.id,
        "isOverwrite": true, "isSuperseded": false,
        "changes": [{ "field": "name", "oldValue": "Front pads", "newValue": "Race pads" }],
    }));
}

#[tokio::test]
async fn earlier_edit_is_refused_whole_and_the_feed_keeps_its_values() {
    let fixture = Fixture::start().await;
    let mut body = build_rename("Race pads");
    body["brand"] = json!("Hawk");

    fixture.patch_as_editor("09:00", body).await.expect_error(409, "superseded");

    fixture
        .garage
        .get_json(&fixture.path)
        .await
        .assert_fields(json!({ "name": "Front pads", "brand": null }));
    fixture.garage.get_latest_event().await.assert_fields(json!({
        "actorId": fixture.editor.id, "otherEditorId": fixture.garage.admin.id,
        "isOverwrite": true, "isSuperseded": true,
        "changes": [
            { "field": "name", "oldValue": "Front pads", "newValue": "Race pads" },
            { "field": "brand", "oldValue": null, "newValue": "Hawk" },
        ],
    }));
}

#[tokio::test]
async fn superseded_edit_replays_as_superseded_and_is_never_listed_as_applied() {
    let fixture = Fixture::start().await;
    let key = create_id();

    for _ in 0..2 {
        let request = fixture.patch_as_editor("09:00", build_rename("Race pads"));
        request.with_idempotency_key(&key).await.expect_error(409, "superseded");
    }

    let feed = fixture.garage.get_json(fixture.garage.path("/feed?limit=2")).await;
    assert_eq!(feed.pluck_field("isSuperseded"), json!([true, false]));
    let changes = fixture.editor.get(fixture.garage.path("/changes")).await.expect_status(200);
    assert_eq!(changes["appliedMutationIds"], json!([]));
}

#[tokio::test]
async fn earlier_edit_of_another_field_merges_and_keeps_the_later_edit_time() {
    let fixture = Fixture::start().await;
    let body = json!({ "brand": "Hawk", "previousValues": { "brand": null } });

    let part = fixture.patch_as_editor("09:00", body).await.expect_status(200);

    part.assert_fields(
        json!({ "name": "Front pads", "brand": "Hawk", "editedAt": "2025-09-08T10:00:00.000Z" }),
    );
    assert_eq!(fixture.garage.get_latest_event().await["isOverwrite"], false);
}

#[tokio::test]
async fn two_edits_to_the_same_value_neither_conflict_nor_repeat_the_event() {
    let fixture = Fixture::start().await;

    fixture.patch_as_editor("09:00", build_rename("Front pads")).await.expect_status(200);

    assert_eq!(fixture.garage.get_latest_event().await["actorName"], "Sam");
}

#[tokio::test]
async fn previous_decimals_compare_by_value() {
    let fixture = Fixture::start().await;
    let body = json!({ "unitCost": 12, "previousValues": { "unitCost": "9.5000" } });

    let part = fixture.patch_as_editor("09:00", body).await.expect_status(200);

    assert_eq!(part["unitCost"], "12");
}

#[tokio::test]
async fn edit_without_previous_values_never_conflicts() {
    let fixture = Fixture::start().await;

    let response = fixture.patch_as_editor("09:00", json!({ "name": "Race pads" })).await;

    assert_eq!(response.expect_status(200)["name"], "Race pads");
}

#[tokio::test]
async fn edit_time_in_the_future_does_not_block_later_edits() {
    let Fixture { garage, editor, path } = Fixture::start().await;
    let request = editor.patch(&path, build_rename("Race pads"));
    request.with_header("X-Edited-At", "2999-01-01T00:00:00.000Z").await.expect_status(200);

    let part = garage.update_record(&path, build_rename("Rear pads")).await;

    assert_eq!(part["name"], "Rear pads");
}

#[tokio::test]
async fn stock_change_leaves_the_edit_time_alone() {
    let Fixture { garage, editor, path } = Fixture::start().await;

    editor
        .post(format!("{path}/stock-movements"), json!({ "delta": "1" }))
        .await
        .expect_status(201);

    garage.get_json(&path).await.assert_fields(
        json!({ "editedAt": "2025-09-08T10:00:00.000Z", "editedBy": garage.admin.id }),
    );
}

#[tokio::test]
async fn previous_value_of_the_wrong_type_is_refused() {
    let fixture = Fixture::start().await;
    let body = json!({ "name": "Race pads", "previousValues": { "name": 5 } });

    fixture.patch_as_editor("11:00", body).await.expect_invalid_fields(&["previousValues.name"]);
}

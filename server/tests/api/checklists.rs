use serde_json::{Value, json};

use crate::support::{JsonExt, TestGarage, TestRequest, TestUser, create_id};

/// A run of the template "Pre-race tech", with the steps Belts and Brakes, started by an Editor.
struct Fixture {
    garage: TestGarage,
    editor: TestUser,
    template_path: String,
    runs_path: String,
    run: Value,
}

impl Fixture {
    async fn start() -> Self {
        let garage = TestGarage::start().await;
        let editor = garage.add_member("Eli", "editor").await;
        let body = json!({ "name": "Pre-race tech", "items": ["Belts", "Brakes"] });
        let template = garage.create_record(garage.path("/checklist-templates"), body).await;
        let template_path = format!("/checklist-templates/{}", template.id());
        let runs_path = format!("/vehicles/{}/checklist-runs", garage.add_vehicle().await);
        let run = editor
            .post(&runs_path, json!({ "templateId": template.id() }))
            .await
            .expect_status(201);
        Self { garage, editor, template_path, runs_path, run }
    }

    fn set_step(&self, user: &TestUser, index: usize, done: bool) -> TestRequest {
        user.patch(
            format!("/checklist-runs/{}/items/{index}", self.run.id()),
            json!({ "done": done }),
        )
    }

    async fn get_run(&self) -> Value {
        self.garage.get_json(format!("/checklist-runs/{}", self.run.id())).await
    }
}

#[tokio::test]
async fn run_copies_the_templates_name_and_steps() {
    let fixture = Fixture::start().await;

    fixture.run.assert_fields(json!({
        "name": "Pre-race tech",
        "completedAt": null,
        "items": [
            { "text": "Belts", "done": false, "doneBy": null, "doneAt": null },
            { "text": "Brakes", "done": false, "doneBy": null, "doneAt": null },
        ],
    }));
}

#[tokio::test]
async fn offline_ticks_of_different_steps_both_survive_and_complete_the_run() {
    let fixture = Fixture::start().await;
    let (admin, editor) = (&fixture.garage.admin, &fixture.editor);

    fixture.set_step(admin, 0, true).with_edit_time("10:00").await.expect_status(200);
    fixture.set_step(editor, 1, true).with_edit_time("09:00").await.expect_status(200);

    let run = fixture.get_run().await;
    assert_eq!(run["items"].pluck_field("doneBy"), json!([admin.id, editor.id]));
    assert_eq!(
        run["items"].pluck_field("doneAt"),
        json!(["2025-09-08T10:00:00.000Z", "2025-09-08T09:00:00.000Z"])
    );
    assert!(run["completedAt"].is_string());
    assert_eq!(
        fixture.garage.get_json(fixture.garage.path("/feed?limit=2")).await.pluck_field("summary"),
        json!(["completed the checklist Pre-race tech", "ticked Belts in Pre-race tech"])
    );
}

#[tokio::test]
async fn ticking_a_ticked_step_keeps_the_first_member() {
    let fixture = Fixture::start().await;
    fixture.set_step(&fixture.editor, 0, true).await.expect_status(200);

    let run = fixture.set_step(&fixture.garage.admin, 0, true).await.expect_status(200);

    assert_eq!(run["items"][0]["doneBy"], fixture.editor.id);
}

#[tokio::test]
async fn unticking_a_step_reopens_a_completed_run() {
    let fixture = Fixture::start().await;
    for index in [0, 1] {
        fixture.set_step(&fixture.editor, index, true).await.expect_status(200);
    }

    let run = fixture.set_step(&fixture.editor, 1, false).await.expect_status(200);

    run.assert_fields(json!({ "completedAt": null }));
    run["items"][1].assert_fields(json!({ "done": false, "doneBy": null, "doneAt": null }));
}

#[tokio::test]
async fn step_beyond_the_last_is_not_found() {
    let fixture = Fixture::start().await;

    fixture.set_step(&fixture.editor, 2, true).await.expect_error(404, "not_found");
}

#[tokio::test]
async fn editing_or_deleting_a_template_keeps_its_runs_steps() {
    let fixture = Fixture::start().await;

    fixture
        .garage
        .update_record(&fixture.template_path, json!({ "name": "New", "items": ["Fuel"] }))
        .await;
    fixture.garage.delete_record(&fixture.template_path).await;

    fixture.get_run().await.assert_fields(
        json!({ "templateId": null, "name": "Pre-race tech", "items": fixture.run["items"] }),
    );
}

#[tokio::test]
async fn run_started_offline_keeps_the_steps_that_the_member_saw() {
    let fixture = Fixture::start().await;

    for template_id in [fixture.run["templateId"].clone(), json!(create_id())] {
        let body = json!({ "templateId": template_id, "name": "Old name", "items": ["Old step"] });
        let run = fixture.garage.create_record(&fixture.runs_path, body).await;

        assert_eq!(run["name"], "Old name");
        assert_eq!(run["items"].pluck_field("text"), json!(["Old step"]));
    }
}

#[tokio::test]
async fn run_needs_a_template_or_its_own_steps() {
    let fixture = Fixture::start().await;

    let response =
        fixture.editor.post(&fixture.runs_path, json!({ "templateId": create_id() })).await;

    response.expect_invalid_fields(&["templateId"]);
}

#[tokio::test]
async fn editor_cannot_manage_templates() {
    let Fixture { garage, editor, template_path, .. } = Fixture::start().await;
    let body = json!({ "name": "Mine", "items": ["Fuel"] });

    editor
        .post(garage.path("/checklist-templates"), body.clone())
        .await
        .expect_error(403, "forbidden");
    editor.patch(&template_path, body).await.expect_error(403, "forbidden");
    editor.delete(&template_path).await.expect_error(403, "forbidden");
}

#[tokio::test]
async fn template_needs_1_to_200_steps_that_are_not_blank() {
    let Fixture { garage, template_path, .. } = Fixture::start().await;
    let set_steps =
        |items: Vec<&str>| garage.admin.patch(&template_path, json!({ "items": items }));

    set_steps(vec!["Step"; 200]).await.expect_status(200);
    set_steps(vec!["Step"; 201]).await.expect_invalid_fields(&["items"]);
    set_steps(vec![]).await.expect_invalid_fields(&["items"]);
    set_steps(vec!["Step", " "]).await.expect_invalid_fields(&["items.1"]);
}

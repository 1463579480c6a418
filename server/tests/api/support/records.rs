use serde_json::json;
use uuid::Uuid;

use super::{JsonExt, TestGarage};

pub fn create_id() -> String {
    Uuid::new_v4().to_string()
}

/// The ids of one record of each kind.
pub struct RecordIds {
    pub vehicle: String,
    pub photo: String,
    pub part: String,
    pub entry: String,
    pub service_part: String,
    pub item: String,
    pub task: String,
    pub template: String,
    pub run: String,
}

impl TestGarage {
    /// Adds one record of each kind, linked to each other.
    pub async fn add_all_records(&self) -> RecordIds {
        let add_record =
            async |path: String, body| self.create_record(path, body).await.id().to_owned();
        let vehicle = self.add_vehicle().await;
        let part_body = json!({ "name": "Oil filter", "qtyOnHand": "3", "vehicleId": vehicle });
        let part = add_record(self.path("/parts"), part_body).await;
        let parts = json!([{ "partId": part, "quantity": "1" }]);
        let entry = self.log_service(&vehicle, json!({ "parts": parts })).await;
        let item_body =
            json!({ "name": "Oil filter", "partId": part, "assigneeId": self.admin.id });
        let task_body = json!({
            "title": "Change oil", "vehicleId": vehicle, "assigneeId": self.admin.id, "parts": parts,
        });
        let template_body = json!({ "name": "Pre-race tech", "items": ["Belts"] });
        let template = add_record(self.path("/checklist-templates"), template_body).await;
        let runs_path = format!("/vehicles/{vehicle}/checklist-runs");
        RecordIds {
            photo: self.upload_photo(&vehicle).await.id().to_owned(),
            entry: entry.id().to_owned(),
            service_part: entry["parts"][0].id().to_owned(),
            item: add_record(self.path("/shopping-items"), item_body).await,
            task: add_record(self.path("/tasks"), task_body).await,
            run: add_record(runs_path, json!({ "templateId": template })).await,
            vehicle,
            part,
            template,
        }
    }
}

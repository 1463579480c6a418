use serde_json::{Value, json};

use super::{JsonExt, TestApp, TestUser};

/// A server with the garage "Pit Crew", whose Admin is Sam. Its methods act as Sam and expect
/// success. They date new records at 08:00, before any edit time that a test chooses.
pub struct TestGarage {
    pub app: TestApp,
    pub admin: TestUser,
    pub id: String,
}

impl TestGarage {
    pub async fn start() -> Self {
        let app = TestApp::start().await;
        let admin = app.sign_up("Sam").await;
        let garage = admin.post("/garages", json!({ "name": "Pit Crew" })).await.expect_status(201);
        Self { app, admin, id: garage.id().to_owned() }
    }

    /// `/garages/<id>` followed by `suffix`.
    pub fn path(&self, suffix: &str) -> String {
        format!("/garages/{}{suffix}", self.id)
    }

    /// Signs up a user and inserts the membership directly, without an invite.
    pub async fn add_member(&self, display_name: &str, role: &str) -> TestUser {
        let user = self.app.sign_up(display_name).await;
        sqlx::query(
            "INSERT INTO memberships (garage_id, user_id, role)
             VALUES ($1::uuid, $2::uuid, $3::garage_role)",
        )
        .bind(&self.id)
        .bind(&user.id)
        .bind(role)
        .execute(&self.app.state.pool)
        .await
        .unwrap();
        user
    }

    pub async fn get_json(&self, path: impl AsRef<str>) -> Value {
        self.admin.get(path).await.expect_status(200)
    }

    pub async fn create_record(&self, path: impl AsRef<str>, body: Value) -> Value {
        self.admin.post(path, body).with_edit_time("08:00").await.expect_status(201)
    }

    pub async fn update_record(&self, path: impl AsRef<str>, body: Value) -> Value {
        self.admin.patch(path, body).await.expect_status(200)
    }

    pub async fn delete_record(&self, path: impl AsRef<str>) {
        self.admin.delete(path).await.expect_status(204);
    }

    /// Adds a 1999 Mazda Miata at 150,000 miles and returns its id.
    pub async fn add_vehicle(&self) -> String {
        let body = json!({ "year": 1999, "make": "Mazda", "model": "Miata", "mileage": 150_000 });
        self.create_record(self.path("/vehicles"), body).await.id().to_owned()
    }

    /// Returns the new part's id.
    pub async fn add_part(&self, name: &str, qty_on_hand: &str) -> String {
        let body = json!({ "name": name, "qtyOnHand": qty_on_hand });
        self.create_record(self.path("/parts"), body).await.id().to_owned()
    }

    /// Logs [`build_entry`] with `overrides`, and returns the entry with its parts.
    pub async fn log_service(&self, vehicle_id: &str, overrides: Value) -> Value {
        self.create_record(
            format!("/vehicles/{vehicle_id}/service-entries"),
            build_entry(overrides),
        )
        .await
    }

    pub async fn get_stock(&self, part_id: &str) -> Value {
        self.get_json(format!("/parts/{part_id}")).await["qtyOnHand"].take()
    }

    pub async fn get_mileage(&self, vehicle_id: &str) -> Value {
        self.get_json(format!("/vehicles/{vehicle_id}")).await["mileage"].take()
    }

    pub async fn get_latest_event(&self) -> Value {
        self.get_json(self.path("/feed?limit=1")).await[0].take()
    }
}

/// The body of an oil change on 2025-09-08 at 150,000 miles, with the fields of `overrides`.
pub fn build_entry(overrides: Value) -> Value {
    let mut body =
        json!({ "date": "2025-09-08", "mileage": 150_000, "type": "oil", "title": "Oil change" });
    for field in overrides.keys() {
        body[field] = overrides[field].clone();
    }
    body
}

//! The cases in `tests/cases/` at the repository root, which the app's tests read too.

use pitcart_server::stock::{get_shortage, is_part_needed};
use pitcart_server::tasks::{Recurrence, calculate_next_due, get_successor_id};
use serde::de::DeserializeOwned;
use serde_json::{Value, json};

use crate::support::{JsonExt, TestGarage, TestResponse};

fn read_cases(name: &str) -> Value {
    let path = format!("{}/../tests/cases/{name}.json", env!("CARGO_MANIFEST_DIR"));
    serde_json::from_str(&std::fs::read_to_string(path).unwrap()).unwrap()
}

fn parse_field<T: DeserializeOwned>(case: &Value, field: &str) -> T {
    T::deserialize(&case[field]).unwrap()
}

#[tokio::test]
async fn stock_follows_its_movements() {
    let garage = TestGarage::start().await;

    for case in read_cases("stock")["movements"].items() {
        let request = garage.admin.post(garage.path("/parts"), json!({ "name": case["name"] }));
        let part =
            request.with_header("X-Edited-At", "2000-01-01T00:00:00Z").await.expect_status(201);
        let path = format!("/parts/{}", part.id());
        for movement in case["movements"].items() {
            let request = garage.admin.post(format!("{path}/stock-movements"), movement.clone());
            request
                .with_header("X-Edited-At", movement.text("occurredAt"))
                .await
                .expect_status(201);
        }

        garage.get_json(path).await.assert_fields(case["expected"].clone());
    }
}

#[test]
fn shortage_is_the_distance_to_the_minimum() {
    for case in read_cases("stock")["shortages"].items() {
        let (qty_on_hand, min_qty) = (parse_field(case, "qtyOnHand"), parse_field(case, "minQty"));

        let actual = json!({
            "isNeeded": is_part_needed(qty_on_hand, min_qty),
            "shortage": get_shortage(qty_on_hand, min_qty),
        });

        assert_eq!(actual, case["expected"], "{}", case["name"]);
    }
}

#[tokio::test]
async fn mileage_is_the_highest_reading_that_counts() {
    let garage = TestGarage::start().await;

    for case in read_cases("mileage").items() {
        let vehicle_id = garage.add_vehicle().await;
        let mut excluded_ids = Vec::new();
        for values in case["entries"].items() {
            let entry =
                garage.log_service(&vehicle_id, json!({ "mileage": values["mileage"] })).await;
            if values["isExcludedFromMileage"] == true {
                excluded_ids.push(entry.id().to_owned());
            }
        }
        let reading =
            json!({ "mileage": case["manualMileage"], "excludedServiceEntryIds": excluded_ids });

        let vehicle = garage.update_record(format!("/vehicles/{vehicle_id}"), reading).await;

        assert_eq!(vehicle["mileage"], case["expected"], "{}", case["name"]);
    }
}

#[test]
fn next_due_is_counted_from_the_completion() {
    for case in read_cases("recurrence")["nextDue"].items() {
        let recurrence = Recurrence {
            repeat_months: parse_field(case, "repeatMonths"),
            repeat_mileage: parse_field(case, "repeatMileage"),
        };

        let next_due =
            calculate_next_due(recurrence, parse_field(case, "date"), parse_field(case, "mileage"));

        let actual = json!({ "dueDate": next_due.due_date, "dueMileage": next_due.due_mileage });
        assert_eq!(actual, case["expected"], "{}", case["name"]);
    }
}

#[test]
fn successor_id_is_derived_from_the_task_id() {
    for case in read_cases("recurrence")["successorIds"].items() {
        assert_eq!(json!(get_successor_id(parse_field(case, "taskId"))), case["expected"]);
    }
}

/// Expands `{ "repeat": "a", "count": 3 }` to `"aaa"`.
fn expand_value(value: &Value) -> Value {
    match value["repeat"].as_str() {
        Some(text) => text.repeat(parse_field(value, "count")).into(),
        None => value.clone(),
    }
}

#[tokio::test]
async fn validation_cases_hold_for_both_create_and_update() {
    let garage = TestGarage::start().await;
    let ids = garage.add_all_records().await;
    let groups = read_cases("validation");

    for entity in groups.keys() {
        let (create_path, resource) = match entity {
            "garage" => ("/garages".to_owned(), "garages"),
            "vehicle" => (garage.path("/vehicles"), "vehicles"),
            "part" => (garage.path("/parts"), "parts"),
            "serviceEntry" => {
                (format!("/vehicles/{}/service-entries", ids.vehicle), "service-entries")
            }
            "servicePart" => (format!("/service-entries/{}/parts", ids.entry), "service-parts"),
            "shoppingItem" => (garage.path("/shopping-items"), "shopping-items"),
            "task" => (garage.path("/tasks"), "tasks"),
            _ => panic!("no route for the entity {entity}"),
        };
        let base = &groups[entity]["base"];
        let record_path =
            format!("/{resource}/{}", garage.create_record(&create_path, base.clone()).await.id());
        for case in groups[entity]["cases"].items() {
            let field = case.text("field");
            let mut body = base.clone();
            body[field] = expand_value(&case["value"]);

            assert_outcome(case, garage.admin.post(&create_path, body.clone()).await);
            if field != "qtyOnHand" {
                assert_outcome(case, garage.admin.patch(&record_path, body).await);
            }
        }
    }
}

fn assert_outcome(case: &Value, response: TestResponse) {
    let field = case.text("field");
    assert_eq!(response.status < 300, case["isValid"], "case {case}: {}", response.body);
    if case["isValid"] == true {
        let expected = expand_value(case.get("expected").unwrap_or(&case["value"]));
        assert_eq!(response.body[field], expected, "case {case}");
    } else {
        response.expect_invalid_fields(&[field]);
    }
}

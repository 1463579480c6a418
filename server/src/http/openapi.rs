//! The parts of the OpenAPI document that all routes share.

use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, OpenApi, Ref, RefOr, ResponseBuilder};
use utoipa::{OpenApi as _, ToSchema};

use crate::error::ErrorResponse;

// A public route opts out of the bearer token with `security(())`.
#[derive(utoipa::OpenApi)]
#[openapi(
    info(title = "Pitcart API"),
    security(("bearer" = [])),
    components(schemas(ErrorResponse))
)]
struct BaseDocument;

/// Adds the title, the security scheme and each operation's error response to `routes`.
pub fn complete_document(routes: OpenApi) -> OpenApi {
    let mut document = BaseDocument::openapi().merge_from(routes);
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("bearer", SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)));

    let error_schema = Ref::from_schema_name(ErrorResponse::name());
    let error_response = ResponseBuilder::new()
        .description("An error")
        .content("application/json", Content::new(Some(error_schema)))
        .build();
    for path in document.paths.paths.values_mut() {
        let operations =
            [&mut path.get, &mut path.post, &mut path.put, &mut path.patch, &mut path.delete];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            for response in responses.values_mut() {
                // OpenAPI 3.1 requires a description.
                if let RefOr::T(response) = response
                    && response.description.is_empty()
                {
                    response.description = "Success".to_owned();
                }
            }
            responses.insert("default".to_owned(), error_response.clone().into());
        }
    }
    document
}

//! The page that hands a mailed token to the app, since mail clients do not open `pitcart://` links.
//!
//! The token is in the URL's fragment. It reaches no server or proxy log, and a mail scanner that
//! follows the link consumes nothing.

use askama::Template;
use axum::Router;
use axum::http::header;
use axum::response::{Html, IntoResponse};
use axum::routing::get;
use url::Url;

use crate::AppState;
use crate::auth::generate_token;
use crate::error::{ApiError, ApiResult};

#[derive(Clone, Copy)]
pub enum LinkKind {
    Magic,
    Invite,
}

impl LinkKind {
    pub fn build_url(self, public_url: &Url, token: &str) -> String {
        format!("{}{}#token={token}", public_url.as_str().trim_end_matches('/'), self.path())
    }

    fn path(self) -> &'static str {
        match self {
            Self::Magic => "/open/magic",
            Self::Invite => "/open/invite",
        }
    }
}

#[derive(Template)]
#[template(path = "handover.html")]
struct HandoverPage<'a> {
    heading: &'a str,
    introduction: &'a str,
    hint: &'a str,
    deep_link: &'a str,
    nonce: &'a str,
}

pub fn build_handover_router() -> Router<AppState> {
    Router::new()
        .route(LinkKind::Magic.path(), get(async || render_page(LinkKind::Magic)))
        .route(LinkKind::Invite.path(), get(async || render_page(LinkKind::Invite)))
}

fn render_page(kind: LinkKind) -> ApiResult<impl IntoResponse> {
    let nonce = generate_token();
    let page = match kind {
        LinkKind::Magic => HandoverPage {
            heading: "Finish signing in",
            introduction: "Open the app and you're in.",
            hint: "Not on your phone? Enter the code from the same message in the app.",
            deep_link: "pitcart://magic",
            nonce: &nonce,
        },
        LinkKind::Invite => HandoverPage {
            heading: "Join your team",
            introduction: "Open the app to accept your invitation.",
            hint: "Not on your phone, or no app yet? Sign in to Pitcart with the address that \
                   was invited, and the invitation will be waiting.",
            deep_link: "pitcart://invite",
            nonce: &nonce,
        },
    };
    let policy = format!(
        "default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'; \
         frame-ancestors 'none'"
    );
    let html = page.render().map_err(ApiError::internal)?;
    Ok(([(header::CONTENT_SECURITY_POLICY, policy)], Html(html)))
}

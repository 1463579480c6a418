//! The wording of each message. The templates escape it.

use url::Url;

use super::handover::LinkKind;

pub struct MailContent {
    pub(super) subject: String,
    pub(super) heading: String,
    pub(super) introduction: String,
    pub(super) link: Option<Link>,
    pub(super) code: Option<String>,
    pub(super) footnote: &'static str,
}

pub(super) struct Link {
    pub label: &'static str,
    pub url: String,
}

pub struct InviteDetails {
    pub inviter_name: String,
    pub garage_name: String,
    /// With its article: "an Editor".
    pub role_name: &'static str,
}

impl MailContent {
    pub fn for_verification(code: String) -> Self {
        Self {
            subject: "Confirm your e-mail address for Pitcart".into(),
            heading: "Confirm your e-mail address".into(),
            introduction: "Enter this code in Pitcart, so that invitations from your team can \
                           reach you."
                .into(),
            link: None,
            code: Some(code),
            footnote: "The code works for 24 hours. If you didn't sign up for Pitcart, ignore \
                       this message.",
        }
    }

    pub fn for_magic_link(public_url: &Url, token: &str, code: String) -> Self {
        Self {
            subject: "Sign in to Pitcart".into(),
            heading: "Sign in to Pitcart".into(),
            introduction: "Open the link on your phone, or enter the code in the app.".into(),
            link: Some(Link {
                label: "Sign in",
                url: LinkKind::Magic.build_url(public_url, token),
            }),
            code: Some(code),
            footnote: "The link and the code work once, for 10 minutes. Don't share them. If you \
                       didn't ask to sign in, ignore this message.",
        }
    }

    pub fn for_invite(public_url: &Url, token: &str, details: &InviteDetails) -> Self {
        let inviter_name = join_lines(&details.inviter_name);
        let garage_name = join_lines(&details.garage_name);
        Self {
            subject: format!("{inviter_name} invited you to {garage_name} on Pitcart"),
            heading: format!("Join {garage_name}"),
            introduction: format!(
                "{inviter_name} invited you to join {garage_name} as {}. The team keeps its \
                 vehicles, parts and service history in Pitcart.",
                details.role_name
            ),
            link: Some(Link {
                label: "Accept invitation",
                url: LinkKind::Invite.build_url(public_url, token),
            }),
            code: None,
            footnote: "New to Pitcart? Install the app and sign up with this e-mail address. The \
                       invitation expires in 7 days.",
        }
    }
}

/// Keeps a user's text from posing as a header or as another line of the message.
fn join_lines(text: &str) -> String {
    text.replace(|character: char| character.is_control() || character.is_whitespace(), " ")
}

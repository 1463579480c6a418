use serde_json::{Value, json};

use super::client::TestRequest;
use super::mail::ReceivedMail;
use super::{JsonExt, TestApp, TestGarage, TestUser};

pub struct SentInvite {
    pub record: Value,
    pub mail: ReceivedMail,
}

impl TestApp {
    pub fn submit_password(&self, email: &str, password: &str) -> TestRequest {
        self.anonymous.post("/auth/login", json!({ "email": email, "password": password }))
    }

    pub fn submit_refresh_token(&self, refresh_token: &str) -> TestRequest {
        self.anonymous.post("/auth/refresh", json!({ "refreshToken": refresh_token }))
    }

    pub fn submit_magic_token(&self, token: &str) -> TestRequest {
        self.anonymous.post("/auth/magic/redeem", json!({ "token": token }))
    }

    pub fn submit_magic_code(&self, email: &str, code: &str) -> TestRequest {
        self.anonymous.post("/auth/magic/redeem", json!({ "email": email, "code": code }))
    }

    pub async fn request_magic_link(&self, email: &str) -> ReceivedMail {
        self.anonymous.post("/auth/magic", json!({ "email": email })).await.expect_status(202);
        self.mail.read_mail(email, "Sign in").await
    }

    pub async fn sign_in_by_magic_link(&self, email: &str) -> TestUser {
        let mail = self.request_magic_link(email).await;
        self.build_user(&self.submit_magic_token(mail.token()).await.expect_status(200))
    }

    pub async fn sign_up_verified(&self, display_name: &str) -> TestUser {
        let user = self.sign_up(display_name).await;
        let mail = self.mail.read_mail(&user.email, "Confirm").await;
        user.submit_verification_code(mail.code()).await.expect_status(200);
        user
    }
}

impl TestUser {
    pub fn submit_verification_code(&self, code: &str) -> TestRequest {
        self.post("/me/email-verification/confirm", json!({ "code": code }))
    }

    pub fn accept_invite(&self, invite: &SentInvite) -> TestRequest {
        self.post(format!("/invites/{}/accept", invite.record.id()), json!({}))
    }

    pub fn decline_invite(&self, invite: &SentInvite) -> TestRequest {
        self.post(format!("/invites/{}/decline", invite.record.id()), json!({}))
    }

    pub fn redeem_invite(&self, invite: &SentInvite) -> TestRequest {
        self.post("/invites/redeem", json!({ "token": invite.mail.token() }))
    }
}

impl TestGarage {
    pub fn submit_invite(&self, email: &str, role: &str) -> TestRequest {
        self.admin.post(self.path("/invites"), json!({ "email": email, "role": role }))
    }

    pub async fn send_invite(&self, email: &str, role: &str) -> SentInvite {
        let record = self.submit_invite(email, role).await.expect_status(201);
        let mail = self.app.mail.read_mail(record.text("email"), "invited you").await;
        SentInvite { record, mail }
    }

    pub fn member_path(&self, user: &TestUser) -> String {
        self.path(&format!("/members/{}", user.id))
    }
}

use std::io::Cursor;
use std::path::PathBuf;

use image::{DynamicImage, ImageFormat};
use reqwest::Method;
use reqwest::multipart::{Form, Part};
use serde_json::Value;

use super::client::TestRequest;
use super::{TestApp, TestGarage};

pub fn encode_image(image: &DynamicImage, format: ImageFormat) -> Vec<u8> {
    let mut output = Cursor::new(Vec::new());
    image.write_to(&mut output, format).unwrap();
    output.into_inner()
}

pub fn build_upload_form(file: Vec<u8>) -> Form {
    Form::new().part("file", Part::bytes(file).file_name("photo.jpg"))
}

/// An upload of an 8 x 6 JPEG.
pub fn build_photo_form() -> Form {
    build_upload_form(encode_image(&DynamicImage::new_rgb8(8, 6), ImageFormat::Jpeg))
}

impl TestGarage {
    pub fn submit_photo(&self, vehicle_id: &str, form: Form) -> TestRequest {
        let path = format!("/vehicles/{vehicle_id}/photos");
        TestRequest(self.admin.build_request(Method::POST, path).multipart(form))
    }

    pub async fn upload_photo(&self, vehicle_id: &str) -> Value {
        self.submit_photo(vehicle_id, build_photo_form()).await.expect_status(201)
    }

    pub async fn download_jpeg(&self, path: &str) -> Vec<u8> {
        let response = self.admin.build_request(Method::GET, path).send().await.unwrap();
        assert_eq!(response.headers()["content-type"], "image/jpeg");
        response.bytes().await.unwrap().into()
    }
}

impl TestApp {
    pub fn list_media_files(&self) -> Vec<PathBuf> {
        let list_directory =
            |path: PathBuf| path.read_dir().unwrap().map(|entry| entry.unwrap().path());
        list_directory(self.media_directory.path().to_owned()).flat_map(list_directory).collect()
    }
}

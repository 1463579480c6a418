use std::io::{self, ErrorKind};
use std::path::{Path, PathBuf};
use std::time::SystemTime;

use anyhow::Context;
use tokio::fs::{self, File};
use tokio::io::AsyncWriteExt;
use uuid::Uuid;

use super::processing::ProcessedImage;

#[derive(Clone, Copy)]
pub enum Variant {
    File,
    Thumbnail,
}

impl Variant {
    const ALL: [Self; 2] = [Self::File, Self::Thumbnail];

    fn directory_name(self) -> &'static str {
        match self {
            Self::File => "photos",
            Self::Thumbnail => "thumbnails",
        }
    }
}

/// The files under `MEDIA_DIRECTORY`. A storage key is a file name in each variant's subdirectory,
/// and a file never changes once it is written.
pub struct MediaStore {
    directory: PathBuf,
}

pub fn generate_storage_key() -> String {
    format!("{}.jpg", Uuid::new_v4())
}

fn is_storage_key(file_name: &str) -> bool {
    file_name.strip_suffix(".jpg").is_some_and(|stem| Uuid::try_parse(stem).is_ok())
}

impl MediaStore {
    pub fn open(directory: &Path) -> anyhow::Result<Self> {
        for variant in Variant::ALL {
            std::fs::create_dir_all(directory.join(variant.directory_name())).with_context(
                || format!("cannot create MEDIA_DIRECTORY {}", directory.display()),
            )?;
        }
        Ok(Self { directory: directory.to_owned() })
    }

    /// The file has no name, so it disappears when it is closed, even after a crash.
    pub async fn create_temporary_file(&self) -> io::Result<File> {
        let directory = self.directory.clone();
        Ok(tokio::task::spawn_blocking(|| tempfile::tempfile_in(directory)).await??.into())
    }

    /// Returns once both files are durable, so that a committed row never names a missing file.
    pub async fn write_files(&self, storage_key: &str, image: &ProcessedImage) -> io::Result<()> {
        let (file_result, thumbnail_result) = tokio::join!(
            self.write_file(storage_key, Variant::File, &image.file),
            self.write_file(storage_key, Variant::Thumbnail, &image.thumbnail),
        );
        let result = file_result.and(thumbnail_result);
        if result.is_err() {
            self.remove_files(storage_key).await?;
        }
        result
    }

    pub async fn open_file(&self, storage_key: &str, variant: Variant) -> io::Result<File> {
        File::open(self.get_directory(variant).join(storage_key)).await
    }

    pub async fn remove_files(&self, storage_key: &str) -> io::Result<()> {
        let file_result = self.remove_file(storage_key, Variant::File).await;
        let thumbnail_result = self.remove_file(storage_key, Variant::Thumbnail).await;
        file_result.and(thumbnail_result)
    }

    /// Returns the storage key of each file, so most keys appear twice.
    pub async fn list_keys_written_before(&self, cutoff: SystemTime) -> io::Result<Vec<String>> {
        let mut storage_keys = Vec::new();
        for variant in Variant::ALL {
            let mut entries = fs::read_dir(self.get_directory(variant)).await?;
            while let Some(entry) = entries.next_entry().await? {
                let file_name = entry.file_name().to_string_lossy().into_owned();
                // This fails for a file that was removed since the directory was read.
                let written_at = entry.metadata().await.and_then(|metadata| metadata.modified());
                if is_storage_key(&file_name) && written_at.is_ok_and(|time| time < cutoff) {
                    storage_keys.push(file_name);
                }
            }
        }
        Ok(storage_keys)
    }

    async fn write_file(
        &self,
        storage_key: &str,
        variant: Variant,
        bytes: &[u8],
    ) -> io::Result<()> {
        let directory = self.get_directory(variant);
        let mut file = File::create_new(directory.join(storage_key)).await?;
        file.write_all(bytes).await?;
        // Only a flush reports the failure of tokio's background write.
        file.flush().await?;
        file.sync_all().await?;
        File::open(directory).await?.sync_all().await
    }

    async fn remove_file(&self, storage_key: &str, variant: Variant) -> io::Result<()> {
        match fs::remove_file(self.get_directory(variant).join(storage_key)).await {
            Err(error) if error.kind() == ErrorKind::NotFound => Ok(()),
            result => result,
        }
    }

    fn get_directory(&self, variant: Variant) -> PathBuf {
        self.directory.join(variant.directory_name())
    }
}

//! Tests of the real server over HTTP, each with a database of its own.
//! They form one binary, so that the server is linked once.

mod garages;
mod support;

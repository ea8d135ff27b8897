# Change it with any substantive edit of the terms or the privacy notice.
TERMS_VERSION = "2027-01-10"

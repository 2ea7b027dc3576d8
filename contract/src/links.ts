/** Paths in the app that notifications and QR codes point to. */
export const links = {
  invite: (code: string): string => `/invite/${code}`,
  post: (postId: string): string => `/post/${postId}`,
  comment: (postId: string, commentId: string): string => `/post/${postId}?comment=${commentId}`,
  chat: (conversationId: string): string => `/chat/${conversationId}`,
  offer: (offerId: string): string => `/parking/offer/${offerId}`,
  parkingRequest: (requestId: string): string => `/parking/request/${requestId}`,
  loan: (loanId: string): string => `/parking/loan/${loanId}`,
  listing: (listingId: string): string => `/listing/${listingId}`,
  vote: (voteId: string): string => `/votes/${voteId}`,
  pastBookings: '/reservations/mine?when=past',
  myParking: '/parking/mine',
};

export { FreeBetweenScreen as default } from "@/features/desk/free-between-screen";
